"""Finds vital signs that are more likely misrecognized than real. This is no clinical alert."""

import re
from collections.abc import Iterator, Sequence

LINKING_WORDS = r"(?:[ :=,]+(?:is|was|of|at|today|now|about|around|still|up|down|to|rate))*[ :=,]*"
DIGIT = re.compile("[0-9]")
NUMBER = r"(?P<value>[0-9]+(?:\.[0-9]+)?)"
# "pulse 2+", "temp 2 hours ago" and "pulse 2/4" name no vital sign.
NOT_A_VITAL = (
    r"(?![0-9]|\.[0-9]|[+/:-]| ?(?:x|times|to|liters?|l|min\w*|sec\w*|hours?|days?|weeks?|months?"
    r"|mg|feet|am|pm)\b)"
)
BLOOD_PRESSURE = re.compile(
    rf"\b(?:bp|pressure|vitals){LINKING_WORDS}(?P<value>(?P<systolic>[0-9]{{1,5}})/"
    r"(?P<diastolic>[0-9]{1,5}))(?![0-9/])",
    re.IGNORECASE,
)
SYSTOLIC_RANGE = range(50, 271)
DIASTOLIC_RANGE = range(25, 161)


class VitalSign:
    def __init__(self, name_pattern: str, plausible_ranges: Sequence[tuple[float, float]]) -> None:
        self.pattern = re.compile(
            rf"\b(?:{name_pattern})\b{LINKING_WORDS}{NUMBER}{NOT_A_VITAL}", re.IGNORECASE
        )
        self.plausible_ranges = plausible_ranges

    def find_implausible_values(self, text: str) -> Iterator[str]:
        for match in self.pattern.finditer(text):
            value = float(match["value"])
            if not any(low <= value <= high for low, high in self.plausible_ranges):
                yield match["value"]


VITAL_SIGNS = (
    VitalSign(r"pulse(?! ox)|heart rate|(?<![0-9] )hr", ((25, 220),)),
    VitalSign(r"respirations|respiratory rate|resps|rr", ((5, 70),)),
    VitalSign(r"(?<!room )(?<!water )temp(?:erature)?", ((92, 108), (33, 42))),
    VitalSign(r"spo ?2|o ?2 sats?|sats|saturation|pulse ox|oxygen sat", ((55, 100),)),
    VitalSign(r"glucose|blood sugar|fingerstick", ((20, 800),)),
)
# "sat" is also a verb, so it needs the percent sign.
SATURATION = re.compile(rf"\b(?:sat|oxygen|o ?2)\b{LINKING_WORDS}{NUMBER}%", re.IGNORECASE)
PAIN_SCORE = re.compile(rf"\bpain\b{LINKING_WORDS}(?P<score>{NUMBER}/10)\b", re.IGNORECASE)


def find_implausible_vitals(text: str) -> Iterator[str]:
    if not DIGIT.search(text):
        return
    for match in BLOOD_PRESSURE.finditer(text):
        systolic, diastolic = int(match["systolic"]), int(match["diastolic"])
        is_in_range = systolic in SYSTOLIC_RANGE and diastolic in DIASTOLIC_RANGE
        if not is_in_range or systolic <= diastolic:
            yield match["value"]
    for vital_sign in VITAL_SIGNS:
        yield from vital_sign.find_implausible_values(text)
    for match in SATURATION.finditer(text):
        if not 55 <= float(match["value"]) <= 100:
            yield match["value"]
    for match in PAIN_SCORE.finditer(text):
        if float(match["value"]) > 10:
            yield match["score"]
