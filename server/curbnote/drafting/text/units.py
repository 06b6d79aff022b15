"""The words around a number that show what kind of number it is."""

from curbnote.drafting.text.tokens import split_words

# "units" and "liters" stay spelled out, since "U" and "l" are easily misread as digits.
UNIT_SYMBOLS = {
    singular + plural: symbol
    for singular, symbol in {
        "milligram": "mg",
        "microgram": "mcg",
        "kilogram": "kg",
        "milliliter": "mL",
        "centimeter": "cm",
        "millimeter": "mm",
        "decibel": "dB",
    }.items()
    for plural in ("", "s")
}
SINGULAR_UNITS = split_words(
    "milligram microgram gram kilogram kilo milliliter liter litre ounce pound unit centimeter "
    "millimeter meter inch foot yard mile degree second minute hour day week month year decibel "
    "dollar milliequivalent calorie tablet tab capsule puff cup teaspoon tablespoon rep repetition"
)
TIME_UNITS = split_words("second minute hour day week month year")
UNITS = (
    SINGULAR_UNITS
    | {f"{unit}s" for unit in SINGULAR_UNITS}
    | split_words("feet inches percent mg mcg ml cc cm mm kg lb lbs meq beats breaths")
)
# A word followed by a number that names something: "stage two", "PHQ nine".
NAMED_NUMBERS = {
    "phq": ("two", "nine"),
    "gad": ("two", "seven"),
    "o": ("two",),
    "spo": ("two",),
    "b": ("one", "six", "twelve"),
    "covid": ("nineteen",),
    "eat": ("ten",),
    "type": ("one", "two"),
    "stage": ("one", "two", "three", "four", "five"),
    "grade": ("one", "two", "three", "four", "five"),
    "class": ("one", "two", "three", "four"),
}
MEASUREMENT_NAMES = split_words(
    "pressure bp systolic diastolic pulse rate hr weight weighed weighs weights sugar sugars "
    "glucose fingerstick fasting reading readings temp temperature fever febrile score scored inr "
    "respirations flexion extension abduction range meter glucometer stick seal vac suction"
)
LINKING_WORDS = split_words("is was of at about around to up down now today")
# These are usually counted by one digit, which can run into the number before it.
COUNTED_WORDS = split_words(
    "liter liters litres minutes hours days nights weeks months times person plus"
)
DOSE_FORMS = split_words("tablet tablets tab tabs pill pills capsule capsules puff puffs")
# Words that form a name with the number before them: "four wheeled walker", "nine hole peg test".
COMPOUND_WORDS = split_words("wheeled wheel hole point way handed sided prong pronged step")
CLOCK_PREPOSITIONS = split_words("at by until till around about since before after from for")
ORDINALS = split_words("first third fourth fifth sixth seventh eighth ninth")
MONTHS = split_words(
    "january february march april may june july august september october november december"
)
WEEKDAYS = split_words("monday tuesday wednesday thursday friday saturday sunday")
