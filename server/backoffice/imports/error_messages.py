from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

# Codes that forms raise too.
ERROR_MESSAGES = {
    "ambiguous_number": _("This number can be read in two ways. Use a point for decimals and no comma, as in 12.50."),
    "invalid_number": _("Enter a number, such as 12.50."),
}

FILE_ERROR_MESSAGES = {
    "duplicate_column": _("The columns “%(first_header)s” and “%(second_header)s” mean the same. Remove one."),
    "file_too_large": _("The file is larger than %(limit)s MB. Split it into smaller files."),
    "no_header": _(
        "No row has the required column names. Add a header row like the template's, and save as .xlsx or CSV UTF-8."
    ),
    "no_rows": _("The file has no rows to import."),
    "not_utf8": _(
        "The file is not saved as UTF-8 text, so accents would be garbled. "
        "In Excel, choose Save As, then “Excel Workbook” or “CSV UTF-8”."
    ),
    "several_sheets": _("Several sheets have a list: %(sheet_names)s. Hide or delete all but one."),
    "too_many_rows": _("The file has more than %(limit)s rows. Split it, or delete the empty rows below the list."),
    "unbalanced_quote": _("Row %(row_number)s has a quotation mark that is not closed or is out of place."),
    "unreadable_workbook": _(
        "The workbook is damaged, has a password, or is in another format such as .xls. Save it as .xlsx or CSV UTF-8."
    ),
    "workbook_too_large": _("The workbook is too large once opened. Copy just the list into a new workbook."),
}

ROW_ERROR_MESSAGES: dict[str, StrOrPromise] = {
    "admin_access_change": _("%(name)s is an admin. Change an admin's role or email on their own page."),
    "ambiguous_full_name": _("Write the name as “Last, First”, or use separate First name and Last name columns."),
    "ambiguous_person": _(
        "Someone named %(name)s is already on your list. Add an employee number, or the email that they have now."
    ),
    "belongs_to_colleague": _("This belongs to %(name)s."),
    "date_cell": _("The spreadsheet turned this into a date. Format the column as Text and type it again."),
    "duplicate_name": _("Row %(other_row_number)s has the same name. Give each an employee number, or remove one."),
    "duplicate_person": _("Row %(other_row_number)s is the same person. Remove one."),
    "duplicate_value": _("Row %(other_row_number)s has this too."),
    "formula_error": _("This cell's formula has an error."),
    "fractional_cents": _("Use no more than two decimals."),
    "invalid_email": _("This is not an email address. Leave the cell empty if there is none."),
    "no_column_header": _("This column has no name. Name it, or put quotation marks around text that has a comma."),
    "rate_out_of_range": _("Enter hourly pay from $0.01 to $10,000, or leave the cell empty."),
    "scientific_notation": _("The spreadsheet shortened this number. Format the column as Text and type it again."),
    "too_long": _("Use no more than %(limit)s characters."),
    "unknown_language": _("Use English or Spanish."),
    "unknown_project": _("No project has the job number or name “%(reference)s”."),
    "unknown_role": _("Use Worker, Foreman, Project manager or Admin. Job titles go in the Trade column."),
    "unknown_status": _("Use Yes or No."),
}
