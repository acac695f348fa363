"""A caller is named after its attribute of `Records`."""

ADMINS = {"admin"}
PMS = ADMINS | {"pm"}
PROJECT_LEADS = PMS | {"foreman"}
PROJECT_CREW = PROJECT_LEADS | {"worker", "colleague"}
COMPANY = PROJECT_CREW | {"unassigned_foreman"}

# The subject of the sample entry, photo and face profile, and the author of the sample nail reports.
WORKER = {"worker"}
FOREMAN = {"foreman"}
# Allowed where a request names no record, and then reaches only their own company.
OTHER_COMPANY = {"other_company_admin"}
NO_COMPANY = {"user_without_company"}
DEACTIVATED = {"deactivated_admin"}

OUTSIDERS = OTHER_COMPANY | NO_COMPANY | DEACTIVATED | {"anonymous"}
EVERYONE = COMPANY | OUTSIDERS
