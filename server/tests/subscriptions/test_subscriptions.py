from datetime import timedelta

import pytest
from typer.testing import CliRunner

from curbnote.cli import app
from curbnote.subscriptions import service
from curbnote.subscriptions.settings import SubscriptionSettings
from tests.account_support import advance_clock, sign_in


@pytest.fixture
def account(factory):
    return factory.create_account()


def get_subscription(client, headers):
    return client.get("/subscription", headers=headers).json()


def run_command(*arguments):
    return CliRunner().invoke(app, arguments)


@pytest.mark.parametrize(("hours", "expected"), [(0, "trial"), (167, "trial"), (168, "expired")])
def test_trial_runs_seven_days_from_sign_up(client, account, monkeypatch, hours, expected):
    advance_clock(monkeypatch, timedelta(hours=hours))

    assert get_subscription(client, account.headers)["status"] == expected


def test_new_sign_in_does_not_restart_the_trial(client, mailbox, account, monkeypatch):
    advance_clock(monkeypatch, timedelta(days=8))

    headers = sign_in(client, mailbox, account.email)

    assert get_subscription(client, headers)["status"] == "expired"


def test_expired_subscription_still_syncs(factory, account, monkeypatch):
    advance_clock(monkeypatch, timedelta(days=8))

    patient_id = factory.create_record(account, "patient")

    assert patient_id in factory.pull_payloads(account, "patient")


@pytest.mark.parametrize("field", ["email", "id"])
def test_grant_plan_activates_the_account(client, account, field):
    run_command("grant-plan", getattr(account, field).upper(), "annual")

    subscription = get_subscription(client, account.headers)

    assert (subscription["status"], subscription["plan"]) == ("active", "annual")


@pytest.mark.parametrize(
    ("grant_count", "days", "expected"),
    [(1, 34, "active"), (1, 39, "expired"), (2, 65, "active"), (2, 70, "expired")],
)
def test_granted_months_follow_the_remaining_time(
    client, mailbox, account, monkeypatch, grant_count, days, expected
):
    for _ in range(grant_count):
        run_command("grant-plan", account.email, "monthly")
    advance_clock(monkeypatch, timedelta(days=days))

    headers = sign_in(client, mailbox, account.email)

    assert get_subscription(client, headers)["status"] == expected


def test_revoke_plan_ends_the_paid_period(client, account, monkeypatch):
    run_command("grant-plan", account.email, "annual")
    advance_clock(monkeypatch, timedelta(days=8))

    run_command("revoke-plan", account.email)

    assert get_subscription(client, account.headers)["status"] == "expired"


def test_grant_plan_fails_for_an_unknown_account(client):
    assert run_command("grant-plan", "nobody@curbnote.example", "annual").exit_code == 2


def test_offers_come_from_the_configuration(client, account, monkeypatch):
    monkeypatch.setenv("MONTHLY_PRICE_CENTS", "900")
    monkeypatch.setenv("PRICE_CURRENCY", "CAD")
    monkeypatch.setenv("CHECKOUT_URL", "https://pay.curbnote.example/buy?shop=1")
    monkeypatch.setattr(service, "get_subscription_settings", SubscriptionSettings)

    assert get_subscription(client, account.headers)["offers"][1] == {
        "plan": "monthly",
        "priceCents": 900,
        "currency": "CAD",
        "checkoutUrl": f"https://pay.curbnote.example/buy?shop=1&plan=monthly&user={account.id}",
    }
