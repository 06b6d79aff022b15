"""The model file: a NumPy archive of numeric arrays and UTF-8 JSON, which loads without pickle."""

import json
from collections.abc import Mapping
from dataclasses import dataclass, fields
from functools import cache
from pathlib import Path
from typing import Any

import numpy as np
from threadpoolctl import threadpool_limits

from curbnote.drafting.model.classifier import StatementClassifier, StatementVectorizer
from curbnote.drafting.model.network import NetworkEnsemble, NetworkWeights

MODEL_PATH = Path(__file__).with_name("section_model.npz")
NETWORK_ARRAYS = tuple(field.name for field in fields(NetworkWeights))
CLASSIFIER_ARRAYS = ("weights", "biases")


@dataclass(frozen=True)
class SectionModel:
    networks: NetworkEnsemble
    classifier: StatementClassifier
    # The usual spelling of a lower-case word that has capitals: "copd" -> "COPD".
    spellings: Mapping[str, str]


def build_vocabulary(features: list[str]) -> dict[str, int]:
    return {feature: index for index, feature in enumerate(features)}


def save_model(model: SectionModel, path: Path) -> None:
    members = model.networks.members
    arrays = {name: np.stack([getattr(item, name) for item in members]) for name in NETWORK_ARRAYS}
    arrays |= {name: getattr(model.classifier, name) for name in CLASSIFIER_ARRAYS}
    arrays["feature_scales"] = model.classifier.vectorizer.feature_scales
    strings = {
        "network_features": list(model.networks.vocabulary),
        "classifier_features": list(model.classifier.vectorizer.vocabulary),
        "spellings": model.spellings,
    }
    contents: dict[str, Any] = {name: array.astype(np.float16) for name, array in arrays.items()}
    contents["strings"] = np.frombuffer(json.dumps(strings).encode(), np.uint8)
    np.savez_compressed(path, **contents)


@cache
def load_model(path: Path = MODEL_PATH) -> SectionModel:
    """Also limits BLAS to one thread in this process, since more slow down small matrices."""
    threadpool_limits(1, user_api="blas")
    with np.load(path, allow_pickle=False) as archive:
        strings = json.loads(archive["strings"].tobytes())
        network_arrays = [archive[name].astype(np.float32) for name in NETWORK_ARRAYS]
        classifier_arrays = [archive[name].astype(np.float32) for name in CLASSIFIER_ARRAYS]
        feature_scales = archive["feature_scales"].astype(np.float32)
    vectorizer = StatementVectorizer(
        build_vocabulary(strings["classifier_features"]), feature_scales
    )
    return SectionModel(
        NetworkEnsemble(
            build_vocabulary(strings["network_features"]),
            [NetworkWeights(*arrays) for arrays in zip(*network_arrays, strict=True)],
        ),
        StatementClassifier(vectorizer, *classifier_arrays),
        strings["spellings"],
    )
