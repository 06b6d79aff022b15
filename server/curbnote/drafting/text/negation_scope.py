"""Follows a negated list, "denies fever chills or nausea", through text with no punctuation."""

from collections.abc import Sequence
from itertools import takewhile

from curbnote.drafting.text.tokens import Token, get_word, split_words
from curbnote.drafting.text.word_classes import get_word_class, is_negation

MAX_LIST_LENGTH = 24
# How far ahead an "or" shows that the list surely goes on, and that it probably does.
CERTAIN_LOOKAHEAD = 5
LIKELY_LOOKAHEAD = 14
LIST_NEGATIONS = split_words("no denies denied deny denying without negative")
# These open a list after any negation: "has not had", "doesn't report", "never uses".
LIST_VERBS = split_words(
    "had have having report reported reporting noticed experienced experiencing complain "
    "complained complaining show shown showing take takes taken taking use uses used using"
)
CONJUNCTIONS = split_words("or nor")
PREPOSITIONS = split_words("in of on to with for at from")
DETERMINERS = split_words("the a an his her")
# A word that belongs to a clause, and so to no list of findings.
CLAUSE_WORDS = split_words(
    "i we he she they it that there patient pt is are was were has have had "
    "does did will can but so because when if says said reports endorses states "
    "still today since subjective objective assessment"
)
FINDINGS = split_words(
    "pain pains fever fevers chills sweats nausea vomiting diarrhea constipation dizziness "
    "lightheadedness vertigo syncope fainting headache headaches numbness tingling weakness "
    "fatigue palpitations shortness dyspnea sob orthopnea cough coughing choking wheeze wheezes "
    "wheezing rales rhonchi crackles stridor swelling edema redness erythema warmth drainage odor "
    "bleeding bruising rash itching burning urgency dysuria hematuria incontinence falls "
    "confusion agitation wandering hallucinations depression anxiety ideation intent tenderness "
    "induration tunneling undermining slough maceration clubbing cyanosis murmurs rubs gallops "
    "tremor seizures shakiness sweating cramping bloating neglect exploitation pocketing "
    "drooling residue buckling locking nystagmus aches cramps spasms stiffness soreness heartburn "
    "reflux globus dysphagia odynophagia hoarseness aspiration congestion sputum phlegm hemoptysis "
    "nosebleeds melena distension distention jaundice jvd pnd purulence exudate eschar necrosis "
    "blisters bruises lesions ulcers sores insomnia lethargy malaise hopelessness delusions "
    "paranoia abuse hypoglycemia diplopia tinnitus paresthesias injuries hospitalizations "
    "alcohol tobacco firearms weapons"
)
FINDING_MODIFIERS = split_words(
    "chest calf abdominal back neck joint leg night blurred blurry double vision visual new "
    "recent suicidal homicidal loss throat wet skin open black bloody trouble difficulty "
    "flank muscle body stomach urinary sore runny nasal watery facial"
)
FINDING_NOUNS = FINDINGS | split_words(
    "vision changes of clearing voice breakdown areas stools breathing swallowing sleeping "
    "chewing walking urinating throat nose eyes loss tears retention frequency droop"
)
FINDING_PHRASES = (
    "blood in, ringing in, change in, changes in, er visits, slurred speech, missed doses, "
    "pressure areas, pressure injuries, bladder spasms, weight gain, weight loss, hearing loss, "
    "memory loss, mood changes, medication changes, med changes, grab bars, smoke detector, "
    "shower chair, drug use"
)
FINDING_PAIRS = frozenset(tuple(phrase.split()) for phrase in FINDING_PHRASES.split(", "))
ACTIVITY_VERBS = split_words(
    "drive cook clean shop bathe shower dress manage climb walk stand reach lift carry bend kneel "
    "button zip tie read write eat drink chew swallow smoke get go"
)
# After a finding, these make it a statement of its own: "cough is dry".
PREDICATES = split_words("is was are were")


def is_clause_word(token: Token) -> bool:
    word = token.word
    return word.partition("'")[0] in CLAUSE_WORDS or is_negation(word) or word[0].isdigit()


def is_list_word(token: Token) -> bool:
    is_function_word = token.word in DETERMINERS or token.word in ("to", "for")
    return not is_function_word and not is_clause_word(token)


def find_negation(tokens: Sequence[Token], index: int) -> int | None:
    """Return the index of the negation before `index`, unless a clause or a full stop is nearer."""
    for position in reversed(range(max(index - MAX_LIST_LENGTH, 0), index)):
        token = tokens[position]
        if token.ends_sentence:
            return None
        if is_negation(token.word):
            is_result = token.word == "negative" and tokens[position + 1].word != "for"
            return None if is_result else position
        is_list_verb = token.word in LIST_VERBS and is_negation(get_word(tokens, position - 1))
        if is_clause_word(token) and not is_list_verb:
            return None
    return None


def follows_negated_list(tokens: Sequence[Token], index: int) -> bool:
    """Whether only list items lie between `index` and a negation that opens a list."""
    start = find_negation(tokens, index)
    if start is None:
        return False
    if tokens[start].word not in LIST_NEGATIONS and tokens[start + 1].word not in LIST_VERBS:
        return False
    # "blood in the stool" is an item, and "no falls the wound" begins another statement.
    return all(
        tokens[position].word not in DETERMINERS
        or tokens[position - 1].word in PREPOSITIONS | LIST_VERBS
        for position in range(start + 2, index)
    )


def count_finding_tokens(tokens: Sequence[Token], index: int) -> int:
    """Return the length of the symptom or sign that starts at `index`, or 0."""
    first, second = get_word(tokens, index), get_word(tokens, index + 1)
    if (first, second) in FINDING_PAIRS or (first in FINDING_MODIFIERS and second in FINDING_NOUNS):
        return 2
    if second in FINDINGS and get_word_class(first) == "body_part":
        return 2
    return int(first in FINDINGS)


def is_list_closed(tokens: Sequence[Token], start: int, index: int) -> bool:
    """Whether an "or" between `start` and `index` has announced the last item."""
    return any(token.word in CONJUNCTIONS for token in tokens[start:index])


def precedes_conjunction(tokens: Sequence[Token], index: int) -> bool:
    """Whether an "or" follows `index` in the same clause, other than that of "one or two"."""
    for position in range(index, min(index + LIKELY_LOOKAHEAD, len(tokens))):
        token = tokens[position]
        if token.word in CONJUNCTIONS:
            return get_word_class(get_word(tokens, position + 1)) != "number"
        if token.ends_sentence or is_clause_word(token) or token.word == "and":
            return False
    return False


def get_item_class(word: str) -> str | None:
    word_class = "activity" if word in ACTIVITY_VERBS else get_word_class(word)
    return word_class if word_class in ("activity", "drug", "device") else None


def is_parallel_item(tokens: Sequence[Token], start: int, index: int) -> bool:
    """Whether a drug, device or activity at `index` follows another: "cannot drive | cook"."""
    head = index + (tokens[index].word in DETERMINERS)
    item_class, following = get_item_class(get_word(tokens, head)), get_word(tokens, head + 1)
    if item_class is None or following[:1].isdigit() or following in PREDICATES:
        return False
    return any(get_item_class(token.word) == item_class for token in tokens[start:index])


def may_continue_negated_list(tokens: Sequence[Token], index: int) -> bool:
    """Whether an item, or words that lead to an "or", start at `index` after a negation."""
    start = find_negation(tokens, index)
    if start is None:
        return False
    is_item = precedes_conjunction(tokens, index) or is_parallel_item(tokens, start, index)
    if is_item and not is_list_closed(tokens, start, index):
        return True
    length = count_finding_tokens(tokens, index)
    if not length or is_list_closed(tokens, max(index - 3, 0), index):
        return False
    # "pain 6/10" and "cough is dry" are statements of their own.
    following = get_word(tokens, index + length)
    is_statement = following[:1].isdigit() or following in PREDICATES
    return not is_statement and follows_negated_list(tokens, index)


def continues_negated_list(tokens: Sequence[Token], index: int) -> bool:
    """Whether the list surely goes on at `index`: "or" follows, or a second finding does."""
    if not follows_negated_list(tokens, index):
        return False
    if count_finding_tokens(tokens, index - 1) == 2:
        return True
    items = list(takewhile(is_list_word, tokens[index : index + CERTAIN_LOOKAHEAD]))
    length = count_finding_tokens(items, 0)
    if any(token.word in CONJUNCTIONS for token in items):
        return True
    is_shortness = [token.word for token in items[:3]] == ["shortness", "of", "breath"]
    length = 3 if is_shortness else length
    is_last = index + length == len(tokens)
    return length > 0 and (is_last or count_finding_tokens(items, length) > 0)
