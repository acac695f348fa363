import pytest

from backoffice.tests.helpers import get_text, get_toast
from tickets.models import Ticket
from tickets.tests.factories import RateClassFactory


@pytest.fixture
def post_pricing(pm_browser, ticket, ticket_url, rate_class):
    """The defaults are 3.5 h at $68 with a 10% markup, and $117.50 of materials and equipment."""

    def send_request(path="approve/", rate_class_id=rate_class.id, **overrides):
        fields = {
            f"rate_class_{ticket.labor_lines[0].id}": rate_class_id,
            "labor_markup_percent": "10",
            "material_markup_percent": "0",
            "equipment_markup_percent": "0",
            "expected_grand_total_cents": 37930,
        }
        return pm_browser.post(ticket_url + path, fields | overrides)

    return send_request


def test_the_dialog_starts_from_the_lines_rate_class_and_the_projects_markups(
    pm_browser, project, ticket_url, rate_class
):
    project.material_markup_percent = 20
    project.save()

    text = get_text(pm_browser.get(f"{ticket_url}approve/"))

    assert "Labor $238.00 Materials $37.50 Markup 20% $7.50 Equipment $80.00 Grand total $363.00" in text


def test_a_preview_prices_the_typed_values_and_stores_nothing(post_pricing):
    assert "Grand total $361.45" in get_text(post_pricing("totals/", labor_markup_percent="2,5"))
    assert Ticket.objects.get().status == "signed"


def test_approval_freezes_the_displayed_total(pm_browser, ticket_url, rate_class, post_pricing):
    assert get_toast(post_pricing()) == "Ticket approved"

    rate_class.hourly_rate_cents = 9900
    rate_class.save()

    assert "Grand total $379.30" in get_text(pm_browser.get(ticket_url))


@pytest.mark.parametrize(
    ("hourly_rate_cents", "expected_message"), [(7000, "The total has changed."), (None, "has no hourly rate")]
)
def test_a_rate_changed_after_the_preview_blocks_approval(
    post_pricing, rate_class, hourly_rate_cents, expected_message
):
    rate_class.hourly_rate_cents = hourly_rate_cents
    rate_class.save()

    assert expected_message in get_text(post_pricing())
    assert Ticket.objects.get().status == "signed"


@pytest.mark.parametrize("markup_text", ["", "-5", "101", "ten", "1.005"])
def test_an_invalid_markup_is_reported_beside_its_field(post_pricing, markup_text):
    assert list(post_pricing(labor_markup_percent=markup_text).context["form"].errors) == ["labor_markup_percent"]


def test_another_companys_rate_class_is_refused(post_pricing):
    assert "That option is no longer available." in get_text(post_pricing(rate_class_id=RateClassFactory().id))


def test_a_rejection_shows_its_reason(pm_browser, ticket_url):
    assert get_toast(pm_browser.post(f"{ticket_url}reject/", {"reason": "In the contract"})) == "Ticket rejected"
    assert "In the contract" in get_text(pm_browser.get(ticket_url))


def test_a_rejection_needs_a_reason(pm_browser, ticket_url):
    assert "This field is required." in get_text(pm_browser.post(f"{ticket_url}reject/", {"reason": " "}))
    assert Ticket.objects.get().status == "signed"


def test_an_approved_ticket_cannot_be_rejected(pm_browser, ticket_url, post_pricing):
    post_pricing()

    assert "not waiting for a decision" in get_text(
        pm_browser.post(f"{ticket_url}reject/", {"reason": "In the contract"})
    )
