import pytest

from accounts.tests.factories import UserFactory
from common.notifications import Topic
from live.subscriptions import load_subscription

MEMBER_TOPICS = {"company", "users"}
ASSIGNED_WORKER_TOPICS = MEMBER_TOPICS | {"photos", "projects", "tickets"}


def list_received_topics(user, *scopes):
    subscription = load_subscription(user)
    return {topic for topic in Topic if subscription.includes_change(topic, {str(scope.id) for scope in scopes})}


@pytest.mark.parametrize(
    ("role", "is_assigned", "expected_topics"),
    [
        ("worker", False, MEMBER_TOPICS),
        ("worker", True, ASSIGNED_WORKER_TOPICS),
        ("foreman", False, MEMBER_TOPICS | {"faceProfiles"}),
        ("foreman", True, ASSIGNED_WORKER_TOPICS | {"faceProfiles", "nailReports", "timeEntries"}),
        ("pm", False, set(Topic)),
        ("admin", False, set(Topic)),
    ],
)
def test_a_colleagues_changes_are_received_by_role_and_assignment(
    company, project, worker, role, is_assigned, expected_topics
):
    user = UserFactory(company=company, role=role)
    user.assigned_projects.set([project] if is_assigned else [])

    assert list_received_topics(user, company, project, worker) == expected_topics


def test_a_worker_receives_changes_to_their_own_time(company, worker):
    assert Topic.TIME_ENTRIES in list_received_topics(worker, company, worker)


def test_another_company_receives_nothing(company, project, worker, other_company_admin):
    assert list_received_topics(other_company_admin, company, project, worker) == set()
