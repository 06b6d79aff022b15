"""Follows a negated list, "denies fever chills or nausea", through text with no punctuation."""

from collections.abc import Sequence
from itertools import takewhile

from curbnote.drafting.text.tokens import Token, get_word, split_words
from curbnote.drafting.text.word_classes import is_negation

MAX_LIST_LENGTH = 14
MAX_LOOKAHEAD = 5
LIST_NEGATIONS = split_words("no denies denied deny denying without negative")
CONJUNCTIONS = split_words("or nor")
# A word that belongs to a clause, and so to no list of findings.
CLAUSE_WORDS = split_words(
    "i we he she they it that there his her the a an patient pt is are was were has have had "
    "does did will can but so because when if says said reports endorses states "
    "still today since to for subjective objective assessment"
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
    "drooling residue buckling locking nystagmus"
)
FINDING_MODIFIERS = split_words(
    "chest calf abdominal back neck joint leg night blurred blurry double vision visual new "
    "recent suicidal homicidal loss throat wet skin open black bloody trouble difficulty"
)
FINDING_NOUNS = FINDINGS | split_words(
    "vision changes of clearing voice breakdown areas stools breathing swallowing"
)


def is_list_word(token: Token) -> bool:
    word = token.word
    return not (word.partition("'")[0] in CLAUSE_WORDS or is_negation(word) or word[0].isdigit())


def follows_negated_list(tokens: Sequence[Token], index: int) -> bool:
    """Whether only list items, and no full stop, lie between a negation and `index`."""
    for position in reversed(range(max(index - MAX_LIST_LENGTH, 0), index)):
        token = tokens[position]
        if token.ends_sentence:
            return False
        if token.word in LIST_NEGATIONS:
            return token.word != "negative" or tokens[position + 1].word == "for"
        if not is_list_word(token) and token.word != "for":
            return False
    return False


def count_finding_tokens(tokens: Sequence[Token], index: int) -> int:
    """Return the length of the symptom or sign that starts at `index`, or 0."""
    first, second, *_ = *(token.word for token in tokens[index : index + 2]), "", ""
    if first in FINDING_MODIFIERS and second in FINDING_NOUNS:
        return 2
    return int(first in FINDINGS)


def may_continue_negated_list(tokens: Sequence[Token], index: int) -> bool:
    """Whether a finding starts at `index`, and no "or" has announced the last item before it."""
    is_closed = any(token.word in CONJUNCTIONS for token in tokens[max(index - 3, 0) : index])
    length = count_finding_tokens(tokens, index)
    if not length or is_closed:
        return False
    # "pain 6/10" and "cough is dry" are statements of their own.
    following = get_word(tokens, index + length)
    is_statement = following[:1].isdigit() or following in ("is", "was", "are", "were")
    return not is_statement and follows_negated_list(tokens, index)


def continues_negated_list(tokens: Sequence[Token], index: int) -> bool:
    """Whether the list surely goes on at `index`: "or" follows, or a second finding does."""
    if not follows_negated_list(tokens, index):
        return False
    items = list(takewhile(is_list_word, tokens[index : index + MAX_LOOKAHEAD]))
    length = count_finding_tokens(items, 0)
    if any(token.word in CONJUNCTIONS for token in items):
        return True
    is_shortness = [token.word for token in items[:3]] == ["shortness", "of", "breath"]
    length = 3 if is_shortness else length
    is_last = index + length == len(tokens)
    return length > 0 and (is_last or count_finding_tokens(items, length) > 0)
