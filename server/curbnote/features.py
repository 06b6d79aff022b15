"""Finds the feature packages, `curbnote.<feature>`, and their conventional modules."""

import importlib
import importlib.util
import pkgutil
from types import ModuleType

import curbnote


def list_feature_packages() -> list[str]:
    modules = pkgutil.iter_modules(curbnote.__path__, prefix="curbnote.")
    return [module.name for module in modules if module.ispkg]


def import_feature_modules(module_name: str) -> list[ModuleType]:
    """Import `curbnote.<feature>.<module_name>` from each feature that has it."""
    names = (f"{package}.{module_name}" for package in list_feature_packages())
    return [importlib.import_module(name) for name in names if importlib.util.find_spec(name)]
