import pytest

from accounts.tests.factories import PayRateFactory


@pytest.fixture
def set_rate(admin, worker, create_api_client, time_machine):
    time_machine.move_to("2026-10-07 17:00Z")
    return lambda **body: create_api_client(admin).post(f"/users/{worker.id}/pay-rates", body)


def test_raise_starts_today_and_keeps_the_earlier_rate(worker, set_rate):
    PayRateFactory(user=worker, hourly_rate_cents=3000)

    set_rate(hourlyRateCents=3250)

    rates = [(str(rate.effective_from), rate.hourly_rate_cents) for rate in worker.pay_rates.all()]
    assert rates == [("2020-01-06", 3000), ("2026-10-07", 3250)]


def test_scheduled_raise_is_not_the_current_rate(admin, worker, set_rate, create_api_client):
    PayRateFactory(user=worker, hourly_rate_cents=3000)

    set_rate(hourlyRateCents=3250, effectiveFrom="2026-10-08")

    assert create_api_client(admin).get(f"/users/{worker.id}").json()["hourlyRateCents"] == 3000


def test_changed_rate_cannot_start_in_an_earlier_week(worker, set_rate):
    PayRateFactory(user=worker)

    assert set_rate(hourlyRateCents=3250, effectiveFrom="2026-10-04").json()["code"] == "earlier_week"


def test_first_rate_can_cover_earlier_weeks(set_rate):
    assert set_rate(hourlyRateCents=3000, effectiveFrom="2026-01-05").status_code == 201


def test_rate_cannot_start_in_a_mistyped_year(set_rate):
    assert set_rate(hourlyRateCents=3000, effectiveFrom="9026-10-07").json()["fields"] == {
        "effectiveFrom": "out_of_range"
    }
