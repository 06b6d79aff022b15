"""Clinical abbreviations and names whose lower-case form is no ordinary word."""

from curbnote.drafting.text.units import MONTHS, WEEKDAYS

ABBREVIATIONS = (
    "AAROM ABI ACL ADL ADLs AFib AFO AKA ALF APS AROM BID BKA BLE BMP BNP BP BPH BUE CABG CAD "
    "CHF CKD CMP CNA CVA DJD DM DME DNR DOB DTI DVT EKG EOB ESRD FWW GERD HHA HOB HTN IADL IADLs "
    "IDDSI KAFO LBP LE LLE LLQ LOB LPN LTG LUE LUQ MBS MBSS MD MMSE MMT MoCA MRN MRSA NMES NP "
    "NPWT NSAID NSAIDs NWB OA ORIF OTC PCP PHQ PMH PO POA POC PTA PTSD PVD PWB QID RLE RLQ ROM "
    "RUE RUQ RW SLP SLR SNF SOC SPC SSDI TBI THA TIA TID TKA TKR TLSO TPN TTWB UB UE UTI VNA "
    "WBAT WFL WNL"
)
NAMES = (
    "Advair Advil Aricept Ativan Augmentin Bactrim Barthel Benadryl Berg Braden Broca's Bumex "
    "Cipro Colace Coreg Coumadin Crohn's Dilaudid Entresto Epley Flomax Haldol Hemovac Humalog "
    "Jardiance Keflex Keppra Kerlix Lantus Levaquin Lipitor Lyrica Medihoney Mepilex MiraLAX "
    "Namenda Neurontin Norco Norvasc Novolog Ozempic Percocet Plavix Romberg Santyl Seroquel "
    "Sinemet Spiriva Symbicort Synthroid Tegaderm Tinetti Unna Velcro Voltaren Wernicke's Xanax "
    "Xarelto Xeroform Zofran Zoloft"
)
CALENDAR_NAMES = (MONTHS - {"march", "may"}) | WEEKDAYS | {f"{day}s" for day in WEEKDAYS}
SPELLINGS = {
    spelling.lower(): spelling
    for spelling in (*ABBREVIATIONS.split(), *NAMES.split(), *map(str.title, CALENDAR_NAMES))
}
# These are also ordinary words, so a neighbor must show the clinical sense.
PHRASES = (
    "PEG tube, PEG site, wound VAC, TED hose, TENS unit, GAD 7, ER visit, ER visits, "
    "to the ER, in the ER, from the ER, at the ER, PT eval, PT evaluation, PT and OT, OT and PT, "
    "home health PT, outpatient PT, skilled PT, TUG test, TUG was, TUG is, TUG time, SLUMS score"
)
SPELLINGS_BY_PHRASE = {
    tuple(phrase.lower().split()): phrase.split() for phrase in PHRASES.split(", ")
}
# These name a test when a score follows.
TEST_NAMES = frozenset(("tug", "slums"))
