from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from curbnote.errors import ApiError
from curbnote.imports.duplicates import PatientIndex
from curbnote.imports.plan import ImportChoices, plan_import
from curbnote.imports.table import read_table

TODAY = date(2027, 1, 11)
CLEAN_FILE = (
    "First name,Last name,Date of birth,MRN,Diagnosis,Address,City,State,ZIP\n"
    "José,O’Neil-Muñoz,03/04/1941,004417,Heart failure,12 Elm St,Allston,MA,02134\n"
    "Irene,Novak,12/25/1950,204817,COPD,724 S Ann St,Baltimore,MD,21231\n"
)


def plan_file(content, **choices):
    encoded = content.encode() if isinstance(content, str) else content
    return plan_import(read_table(encoded), ImportChoices(**choices), PatientIndex(), TODAY)


def plan_dates(*dates, **choices):
    rows = [f'Ann,Number{index},"{text}"' for index, text in enumerate(dates)]
    return plan_file("\n".join(["First,Last,DOB", *rows]), **choices)


def read_cell(header, value):
    _, [patient] = plan_file(f"Name,DOB,{header}\nAnn Lee,1941-03-04,{value}")
    return patient


def get_error_code(content):
    with pytest.raises(ApiError) as caught:
        plan_file(content)
    return caught.value.body.code


def test_us_file_reads_a_short_date_and_keeps_the_zeros_of_the_mrn():
    _, [patient, _] = plan_file("Name,DOB,MRN\nAnn Lee,3/4/41,004417\nBo Ray,12/25/50,9")

    assert (patient.dob, patient.mrn) == (date(1941, 3, 4), "004417")


def test_address_columns_are_joined_on_one_line():
    _, [patient, _] = plan_file(CLEAN_FILE)

    assert patient.address == "12 Elm St, Allston, MA 02134"


@pytest.mark.parametrize(
    "content",
    [
        CLEAN_FILE.replace(",", ";"),
        CLEAN_FILE.replace(",", "\t").encode("utf-16"),
        CLEAN_FILE.replace(",", " , "),
        CLEAN_FILE.encode("utf-8-sig"),
        CLEAN_FILE.encode("cp1252"),
        CLEAN_FILE.replace("\n", "\r\n"),
        CLEAN_FILE.replace("\n", "\r"),
        CLEAN_FILE.replace("\n", "\n\n,,,,\n"),
        CLEAN_FILE.replace("\n", ",,\n"),
        CLEAN_FILE.replace("First name,Last name", "PATIENT_FIRST_NAME,Surname *"),
        CLEAN_FILE.replace("Date of birth", "D.O.B. (mm/dd/yyyy)"),
        CLEAN_FILE.replace("004417", '="004417"').replace("02134", "2134"),
        CLEAN_FILE.replace("é", "e\u0301"),
        f"Active patients, January\nPrinted by Dana\n\n{CLEAN_FILE}",
        f"sep=;\n{CLEAN_FILE.replace(',', ';')}",
        CLEAN_FILE + CLEAN_FILE.splitlines()[0],
    ],
)
def test_another_way_of_saving_gives_the_clean_result(content):
    preview, patients = plan_file(content)

    assert (patients, preview.problems) == (plan_file(CLEAN_FILE)[1], [])


def test_utf_8_with_two_scripts_is_not_read_as_windows_1252():
    _, [patient, _] = plan_file(CLEAN_FILE.replace("12 Elm St", "盗扯绩敬盗扯绩敬盗"))

    assert patient.first_name == "José"


@given(
    st.text("abcdeéèñüöçÁÉÑ’", min_size=1, max_size=12),
    st.sampled_from(["utf-8", "utf-8-sig", "utf-16", "cp1252"]),
)
def test_accents_survive_each_encoding(letters, encoding):
    _, [patient] = plan_file(f"First,Last,DOB\nAnn,M{letters}z,1941-03-04".encode(encoding))

    assert patient.last_name == f"M{letters}z"


@pytest.mark.parametrize(
    "text",
    [
        "1941-03-14",
        "1941/3/14",
        "19410314",
        "03141941",
        "3/14/41",
        "14.03.1941",
        "14-Mar-41",
        "14MAR1941",
        "March 14th, 1941",
        "Friday, March 14, 1941",
        "1941-03-14T00:00:00Z",
        "3/14/1941 12:00:00 AM",
    ],
)
def test_date_spellings(text):
    _, [patient] = plan_dates(text)

    assert patient.dob == date(1941, 3, 14)


@given(st.dates(date(1905, 1, 1), TODAY), st.sampled_from(["month_first", "day_first"]))
def test_a_numeric_date_is_read_in_the_chosen_order(birth_date, order):
    layout = "%m/%d/%Y" if order == "month_first" else "%d/%m/%Y"

    _, [patient] = plan_dates(birth_date.strftime(layout), date_order=order)

    assert patient.dob == birth_date


@pytest.mark.parametrize(
    "dates", [["3/4/41"], ["3/4/41", "13/4/41"], ["3/4/41", "13/4/41", "14/4/41", "4/13/41"]]
)
def test_an_unsettled_date_order_is_asked(dates):
    preview, patients = plan_dates(*dates)

    assert (preview.ambiguous_date, preview.date_order, patients) == ("3/4/41", None, [])


def test_day_first_is_inferred_from_several_dates():
    _, patients = plan_dates("3/4/41", "13/4/41", "25/12/50")

    assert patients[0].dob == date(1941, 4, 3)


@pytest.mark.parametrize(
    ("text", "reason"),
    [
        ("", "missing"),
        ("15039", "date_serial"),
        ("Mar-41", "date_unreadable"),
        ("2/30/1941", "date_impossible"),
        ("6/14/2041", "date_future"),
        ("6/14/1841", "date_too_old"),
        ("6/14/25", "year_ambiguous"),
    ],
)
def test_a_bad_date_is_reported_with_its_row(text, reason):
    preview, _ = plan_dates("1941-03-04", text)

    assert [(row.row_number, row.reason) for row in preview.problems] == [(3, reason)]


@pytest.mark.parametrize(
    ("full_name", "expected"),
    [
        ("Walter Okafor", ("Walter", "Okafor")),
        ("Okafor, Walter J", ("Walter J", "Okafor")),
        ("Walter Okafor, Jr.", ("Walter", "Okafor Jr.")),
        ("Na, Null", ("Null", "Na")),
    ],
)
def test_a_full_name_is_split(full_name, expected):
    _, [patient] = plan_file(f'Patient name,DOB\n"{full_name}",1941-03-04')

    assert (patient.first_name, patient.last_name) == expected


@pytest.mark.parametrize("text", ['"1,204,417"', "1204417.0", "'1204417", "１２０４４１７"])
def test_a_spreadsheets_number_format_is_removed_from_an_mrn(text):
    assert read_cell("MRN", text).mrn == "1204417"


def test_a_placeholder_is_no_mrn():
    assert read_cell("MRN", "N/A").mrn is None


def test_another_persons_phone_is_left_out():
    assert read_cell("Emergency contact phone", "410-555-0142").phone is None


@pytest.mark.parametrize(
    ("row", "reason"),
    [
        ("Bo Ray,1950-01-02,1.23E+11,", "rounded_number"),
        ("Bo Ray,1950-01-02,8,Stroke, left side", "extra_cells"),
        (f"Bo Ray,1950-01-02,8,{'x' * 301}", "too_long"),
        ("Cher,1950-01-02,8,", "incomplete_name"),
        ("Bo Ray,1950-01-02,007,", "mrn_conflict"),
    ],
)
def test_a_bad_row_is_skipped_and_the_rest_is_kept(row, reason):
    preview, patients = plan_file(f"Name,DOB,MRN,Dx\nAnn Lee,1941-03-04,7,\n{row}")

    assert ([problem.reason for problem in preview.problems], len(patients)) == ([reason], 1)


def test_a_repeated_patient_is_a_duplicate_in_any_spelling():
    preview, _ = plan_file('Name,DOB\nJosé Muñoz,1941-03-04\n"MUNOZ, JOSE",4 Mar 1941')

    assert [row.reason for row in preview.duplicates] == ["duplicate_in_file"]


def test_a_missing_column_is_named():
    preview, _ = plan_file("First,Last,Natal\nAnn,Lee,1941-03-04")

    assert preview.missing_fields == ["dob"]


def test_chosen_fields_replace_the_headers():
    content = "First,Last,Natal\nAnn,Lee,1941-03-04"

    _, [patient] = plan_file(content, fields=["lastName", "firstName", "dob"])

    assert (patient.first_name, patient.dob) == ("Lee", date(1941, 3, 4))


@pytest.mark.parametrize(
    ("content", "code"),
    [
        (b"PK\x03\x04workbook", "not_csv"),
        (b"", "header_not_found"),
        ("Ann,Lee,1941-03-04", "header_not_found"),
        ("Name,DOB\n\n", "no_rows"),
        ('Name,DOB\n"Ann Lee,1941-03-04\nBo Ray,1950-01-02', "unbalanced_quotes"),
        pytest.param("Name,DOB\n" + "Ann Lee,1941-03-04\n" * 10_001, "too_many_rows", id="rows"),
    ],
)
def test_an_unusable_file_names_its_cause(content, code):
    assert get_error_code(content) == code


@given(st.lists(st.text(' ,;"\n/-.:019²٣aTmar\ud7ff', max_size=14), min_size=3, max_size=3))
def test_any_cells_give_a_preview_or_an_api_error(cells):
    try:
        preview, patients = plan_file("Name,DOB,ZIP\n" + ",".join(cells))
    except ApiError:
        return

    assert preview.new_count == len(patients)
