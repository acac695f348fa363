import io

import openpyxl
from django.utils import timezone

from accounts.tests.factories import UserFactory
from backoffice.tests.helpers import get_text
from onboarding.imports.tests.files import create_csv_file, create_xlsx_file

URL = "/office/people/import/"


def upload_rows(client, text, encoding="utf-8", **fields):
    return client.post(URL, {"file": create_csv_file(f"First,Last,Role,Email,<b>Size\n{text}", encoding), **fields})


def test_preview_shows_each_change_and_saves_nothing(admin_browser, company, worker):
    text = get_text(upload_rows(admin_browser, "Luz,Peña,admin\nAna,Reyes,foreman"))

    assert "1 To add 1 To update" in text
    assert "Ana Reyes Role Worker Foreman" in text
    assert "1 person becomes a project manager or admin" in text
    assert company.users.count() == 2


def test_preview_says_how_to_restore_a_skipped_person(admin_browser, company):
    UserFactory(company=company, first_name="Luz", last_name="Peña", deactivated_at=timezone.now())

    assert "reactivate them in People" in get_text(upload_rows(admin_browser, "Luz,Peña"))


def test_preview_escapes_the_text_of_the_file(admin_browser):
    assert "<b>" not in upload_rows(admin_browser, "<b>Luz,Peña").text


def test_confirmation_imports_the_file_with_invitations(admin_browser, company):
    fields = {"is_confirmed": "true", "should_send_invitations": "on"}

    response = upload_rows(admin_browser, "Luz,Peña,,luz@example.com", **fields)

    assert response["HX-Redirect"] == "/office/people/"
    assert company.users.get(first_name="Luz").is_invitation_pending


def test_row_error_names_the_row_the_column_and_the_value(admin_browser):
    text = get_text(upload_rows(admin_browser, "Luz,Peña\n\nTom,Novak,Boss", is_confirmed="true"))

    assert "4 Role Boss Use Worker, Foreman, Project manager or Admin." in text


def test_windows_encoding_gets_the_instruction_to_save_again(admin_browser):
    assert "“Excel Workbook” or “CSV UTF-8”" in get_text(upload_rows(admin_browser, "Luz,Peña", encoding="cp1252"))


def test_filled_in_template_is_imported(admin_browser, company):
    workbook = openpyxl.load_workbook(io.BytesIO(admin_browser.get(f"{URL}template.xlsx").content))
    workbook.active.append(["Luz", "Peña", "007"])

    admin_browser.post(URL, {"file": create_xlsx_file(workbook), "is_confirmed": "true"})

    assert company.users.get(employee_number="007").full_name == "Luz Peña"
