"""Finds a number whose last digit may count the word after it: "pulse eighty two falls"."""

from collections.abc import Sequence

from curbnote.drafting.text import units
from curbnote.drafting.text.number_words import DIGITS, NUMBER_WORDS
from curbnote.drafting.text.quantities import Quantity, get_item
from curbnote.drafting.text.tokens import split_words
from curbnote.drafting.text.word_classes import SIDES, get_word_class

MAX_OXYGEN_LITERS = 15
# Below this value, the number after a joint motion can be the count of an exercise.
MIN_JOINT_ANGLE = 40
JOINT_MOTIONS = "flexion extension abduction adduction rotation rom arom prom"
PATIENT_WORDS = "she he patient she's he's"
# The names of a measurement, and the units that can follow its value.
UNITS_BY_NAME = {
    name: split_words(own_units)
    for names, own_units in {
        "pulse rate hr respirations resps rr": "beats breaths",
        "sat sats saturation oxygen spo2 o2 ox": "percent",
        "temp temperature": "degrees",
        "sugar sugars glucose fingerstick": "milligrams mg",
        "systolic diastolic": "millimeters mm",
        "weight weighs weighed": "pounds lbs kilograms kilos kg",
        "inr a1c": "percent",
        JOINT_MOTIONS: "degrees seconds",
        "moca slums mmse berg tinetti braden barthel zarit score scored": "points percent seconds",
        f"age aged {PATIENT_WORDS}": "years months days pounds lbs kilograms kilos inches percent",
        "rent income copay": "dollars",
    }.items()
    for name in names.split()
}
# Words that end in "s" and follow a value without being counted: verbs and the next finding's name.
UNCOUNTED_WORDS = UNITS_BY_NAME.keys() | split_words(
    "is was has does as his hers its this yes plus minus versus vs always sometimes afterwards "
    "perhaps towards besides says denies reports states feels seems appears looks remains needs "
    "wants lives takes uses walks gets goes keeps means shows indicates suggests puts makes "
    "requires tolerates demonstrates continues ambulates transfers drops rises stays runs comes "
    "lungs pupils pulses vitals labs meds medications legs ankles heels eyes bowels crackles "
    "wheezes rales lips hands knees hips shoulders fingers toes nails sounds goals findings "
    "extremities flexors extensors abductors adductors dorsiflexors quads hamstrings biceps "
    "triceps diabetes"
)
# After a noun, these make it the subject of the next finding: "feet intact".
STATE_WORDS = split_words("are look feel intact clear warm cool dry clean equal normal stable")
# These can lie between a measurement's name and its value: "sugar before lunch was".
QUALIFIERS = units.LINKING_WORDS | split_words(
    "this before after with morning evening yesterday breakfast lunch dinner bedtime fasting rest "
    "resting sitting standing walking activity exercise"
)
COUNT_MODIFIERS = split_words("more missed new near recent small loose rest extra other")
# A count above one precedes these in the singular: "two pound weight", "two person assist".
SINGULAR_MODIFIERS = split_words("pound liter person step")
SCHEDULE_WORDS = split_words(
    "daily weekly nightly once twice every bid tid qid day morning night bedtime"
)
INSULINS = split_words("lantus humalog")
CHANGE_WORDS = split_words("up down heavier lighter")


def is_schedule(words: Sequence[str]) -> bool:
    """Whether `words` begins with "a day", "per week" or "daily"."""
    is_rate = get_item(words, 0) in ("a", "per") and get_item(words, 1) in ("day", "week", "month")
    return is_rate or get_item(words, 0) in ("daily", "weekly")


def is_plural_noun(word: str) -> bool:
    is_plural = word.endswith("s") and not word.endswith(("ss", "us", "is")) and word.isalpha()
    return (is_plural and word not in UNCOUNTED_WORDS) or word in ("feet", "people", "children")


def find_counted_noun(digit: str, rest: Sequence[str]) -> str:
    """Return the noun at the start of `rest` that agrees in number with `digit`, or ""."""
    index = int(get_item(rest, 0) in COUNT_MODIFIERS)
    noun, following = get_item(rest, index), get_item(rest, index + 1)
    if following in STATE_WORDS or (noun == "times" and following in NUMBER_WORDS):
        return ""
    if digit == "one":
        is_counted = noun in units.SINGULAR_UNITS or noun in ("fall", "episode", "dose", "time")
        return noun if is_counted and following not in ("risk", "precautions") else ""
    return noun if is_plural_noun(noun) or noun in SINGULAR_MODIFIERS else ""


def ends_with_digit(words: Sequence[str]) -> bool:
    """Whether the number in `words` is still a number without its last word, a digit."""
    return len(words) > 1 and words[-1] in DIGITS and words[-2] not in ("point", "oh")


def is_count_after_measurement(name: str, noun: str, rest: Sequence[str], value: float) -> bool:
    """Whether `noun`, which starts `rest`, is foreign to the measurement called `name`."""
    if name not in UNITS_BY_NAME or (name in JOINT_MOTIONS.split() and value < MIN_JOINT_ANGLE):
        return False
    if UNITS_BY_NAME[name].isdisjoint((noun, f"{noun}s")):
        return True
    # "weight one eighty two pounds up since monday", but not "pounds up from one eighty".
    return get_item(rest, 1) in CHANGE_WORDS and get_item(rest, 2) in ("since", "this", "in")


def may_be_strength_and_count(name: str, digit: str, rest: Sequence[str]) -> bool:
    """Whether `digit` may count tablets: "metformin five hundred two (tablets) at night"."""
    is_drug = get_word_class(name) == "drug"
    if rest[0] in units.DOSE_FORMS:
        return is_drug or not SCHEDULE_WORDS.isdisjoint(rest[:5])
    is_tablet_count = is_drug and name not in INSULINS and digit in ("one", "two")
    return (
        is_tablet_count and rest[0] not in units.UNITS and not SCHEDULE_WORDS.isdisjoint(rest[:3])
    )


def may_be_two_numbers(words: Sequence[str], quantity: Quantity, context: Sequence[str]) -> bool:
    """Whether the last digit may count the next word: "pulse eighty two liters" is 82, or 80, 2."""
    spoken, rest = words[: quantity.word_count], words[quantity.word_count :]
    if not rest or not ends_with_digit(spoken):
        return False
    names = [word for word in context if word not in QUALIFIERS]
    name, following = get_item(names, len(names) - 1), rest[0]
    if may_be_strength_and_count(name, spoken[-1], rest):
        return True
    if following.startswith("lit") and following in units.COUNTED_WORDS:
        return quantity.value > MAX_OXYGEN_LITERS or name in UNITS_BY_NAME
    if following == "times" and is_schedule(rest[1:]):
        return True
    noun = find_counted_noun(spoken[-1], rest)
    if not noun:
        return False
    if "." in quantity.text and (noun not in units.UNITS or noun in units.COUNTED_WORDS):
        return not quantity.text.endswith(("25", "75"))
    if name in PATIENT_WORDS.split() and context[-1] not in (name, "is"):
        return False
    if name in SIDES and get_word_class(get_item(names, len(names) - 2)) in ("number", "unit"):
        # The second value of a pair: "right 45 pounds left twenty two trials".
        return noun not in units.UNITS
    return is_count_after_measurement(name, noun, rest, quantity.value)


def may_end_with_count(denominator: Sequence[str], rest: Sequence[str]) -> bool:
    """Whether the last digit of a ratio may count a noun: "over ninety two falls"."""
    if not ends_with_digit(denominator):
        return False
    return find_counted_noun(denominator[-1], rest) not in ("", "millimeters", "millimeter")
