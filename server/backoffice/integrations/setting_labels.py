"""The label and help text of each `FormatSetting`, by its name."""

from django.utils.translation import gettext_lazy as _

SETTING_LABELS = {
    "adp_company_code": _("Company code"),
    "adp_double_time_code": _("Hours code for double time"),
    "paychex_client_id": _("Client ID"),
    "paychex_regular_component": _("Pay component for regular hours"),
    "paychex_overtime_component": _("Pay component for overtime"),
    "paychex_double_time_component": _("Pay component for double time"),
    "paychex_column_count": _("Number of columns"),
    "iif_regular_item": _("Payroll item for regular hours"),
    "iif_overtime_item": _("Payroll item for overtime"),
    "iif_double_time_item": _("Payroll item for double time"),
    "iif_service_item": _("Service item"),
    "iif_company_name": _("Company name (optional)"),
    "iif_company_create_time": _("Company create time (optional)"),
    "quickbooks_labor_item": _("Product or service for labor"),
    "quickbooks_material_item": _("Product or service for materials"),
    "quickbooks_equipment_item": _("Product or service for equipment"),
    "xero_labor_account": _("Account code for labor"),
    "xero_material_account": _("Account code for materials"),
    "xero_equipment_account": _("Account code for equipment"),
    "xero_tax_type": _("Tax rate name"),
    "payment_days": _("Days until payment is due"),
}

SETTING_HELP_TEXTS = {
    "adp_company_code": _("2 or 3 letters or digits."),
    "adp_double_time_code": _("Up to 3 letters or digits, as set up in ADP."),
    "paychex_client_id": _("8 letters or digits."),
    "paychex_regular_component": _("Up to 20 characters, spelled as in Paychex."),
    "paychex_column_count": _("16, or 17 if Paychex asks for a Check Template column."),
    "iif_service_item": _("For time that has no cost code."),
    "iif_company_name": _("Only for QuickBooks 2021 or earlier."),
    "iif_company_create_time": _("Only for QuickBooks 2021 or earlier: the number in its Timer Lists export."),
    "payment_days": _("0 to 999."),
}
