from unittest.mock import patch

import pytest
from django.utils import timezone
from redis import Redis
from rest_framework.authtoken.models import Token
from websockets.exceptions import InvalidStatus

from accounts.tests.factories import UserFactory
from common.notifications import Topic, publish_change
from common.tests.polling import wait_until
from live.consumers import CloseCode
from live.dispatcher import ChangeDispatcher

TIME_ENTRIES_CHANGE = {"type": "change", "topic": "timeEntries", "includesOwnTime": False}


@pytest.fixture
def publish_punch(worker, project):
    return lambda: publish_change(
        Topic.TIME_ENTRIES, company_id=worker.company_id, project_id=project.id, user_id=worker.id
    )


def test_a_punch_reaches_the_projects_foreman(subscribe_user, foreman, publish_punch):
    client = subscribe_user(foreman)

    publish_punch()

    assert client.receive_message() == TIME_ENTRIES_CHANGE


def test_a_punch_reaches_its_worker_as_their_own_time(subscribe_user, worker, publish_punch):
    client = subscribe_user(worker)

    publish_punch()

    assert client.receive_message() == TIME_ENTRIES_CHANGE | {"includesOwnTime": True}


def test_own_time_is_reported_when_coalesced_with_a_colleagues_punches(subscribe_user, foreman, publish_punch):
    client = subscribe_user(foreman)
    publish_punch()
    client.receive_message()

    publish_change(Topic.TIME_ENTRIES, company_id=foreman.company_id, user_id=foreman.id)
    publish_punch()

    assert client.receive_message() == TIME_ENTRIES_CHANGE | {"includesOwnTime": True}


def test_the_handshake_does_not_echo_the_token(subscribe_user, pm):
    assert subscribe_user(pm).connection.subprotocol == "hourbeam"


def test_an_unknown_token_is_refused(open_socket):
    assert open_socket(["hourbeam", "token.unknown"]).receive_close_code() == CloseCode.UNAUTHENTICATED


def test_a_token_in_the_url_is_ignored(open_socket, pm):
    client = open_socket(path=f"/live?token={Token.objects.create(user=pm).key}")

    assert client.receive_close_code() == CloseCode.UNAUTHENTICATED


def test_a_user_without_a_company_is_refused(connect_user):
    assert connect_user(UserFactory(company=None)).receive_close_code() == CloseCode.ACCESS_DENIED


def test_an_unknown_path_is_refused(open_socket):
    with pytest.raises(InvalidStatus, match="403"):
        open_socket(path="/unknown")


def test_a_message_from_the_client_closes_the_socket(subscribe_user, pm):
    client = subscribe_user(pm)

    client.connection.send("{")

    assert client.receive_close_code() == CloseCode.UNEXPECTED_MESSAGE


def test_a_client_that_leaves_during_authentication_is_unsubscribed(connect_user, pm):
    with patch.object(ChangeDispatcher, "remove_subscriber") as remove_subscriber:
        connect_user(pm).connection.close()

        wait_until(lambda: remove_subscriber.called)

    assert remove_subscriber.call_count == 1


def test_signing_out_closes_the_socket(subscribe_user, create_api_client, pm):
    client = subscribe_user(pm)

    create_api_client(pm).post("/auth/sign-out")

    assert client.receive_close_code() == CloseCode.UNAUTHENTICATED


def test_deactivation_closes_the_socket(subscribe_user, foreman):
    client = subscribe_user(foreman)
    foreman.deactivated_at = timezone.now()
    foreman.save()

    publish_change(Topic.USERS, company_id=foreman.company_id, user_id=foreman.id)

    assert client.receive_close_code() == CloseCode.ACCESS_DENIED


def test_a_foreman_added_to_a_project_receives_its_punches(
    subscribe_user, create_api_client, admin, foreman, project, publish_punch
):
    project.assigned_users.remove(foreman)
    client = subscribe_user(foreman)
    create_api_client(admin).patch(f"/projects/{project.id}", {"assignedUserIds": [foreman.id]})
    assert {"type": "subscribed"} in client.drain_messages()

    publish_punch()

    assert client.receive_message() == TIME_ENTRIES_CHANGE


def test_a_foreman_removed_from_a_project_no_longer_receives_its_punches(
    subscribe_user, create_api_client, admin, foreman, project, publish_punch
):
    client = subscribe_user(foreman)
    create_api_client(admin).patch(f"/projects/{project.id}", {"assignedUserIds": []})
    assert {"type": "subscribed"} in client.drain_messages()

    publish_punch()

    with pytest.raises(TimeoutError):
        client.receive_message(timeout_s=0.5)


def test_a_socket_closes_at_the_end_of_its_lifetime(subscribe_user, pm, monkeypatch):
    monkeypatch.setattr("live.consumers.LIFETIME_RANGE_S", (2, 2))

    assert subscribe_user(pm).receive_close_code() == CloseCode.EXPIRED


@pytest.mark.parametrize("fault", ["kill_process", "freeze_process"])
def test_the_first_socket_is_told_to_retry_while_redis_is_down(connect_user, pm, redis_server, fault):
    getattr(redis_server, fault)()

    assert connect_user(pm).receive_close_code() == CloseCode.UNAVAILABLE


def test_an_open_socket_receives_changes_again_after_redis_restarts(subscribe_user, pm, redis_server, publish_punch):
    client = subscribe_user(pm)
    redis_server.kill_process()
    redis_server.start_process()
    with Redis.from_url(redis_server.url) as redis:
        wait_until(redis.pubsub_channels)

    publish_punch()

    assert client.receive_message() == TIME_ENTRIES_CHANGE
