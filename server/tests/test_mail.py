from unittest.mock import AsyncMock

import pytest
from fastapi_mail import FastMail
from sqlalchemy import func, select, update

from taplet.mail.delivery import send_pending_mail
from taplet.models import PendingMail
from tests.harness.processes import run_concurrently
from tests.harness.worker import Worker

ENROLMENT_SUBJECT = "Taplet was set up on a new phone"


def deliver_mail(worker):
    worker.call_service(send_pending_mail, worker.settings)


def skip_retry_delay(database):
    database.execute(update(PendingMail).values(next_attempt_at=func.now()))


def get_text(message):
    return message.get_body(["plain"]).get_content()


def test_new_phone_is_reported_to_address_in_id_token(enrol_phone, worker, smtp_server):
    enrol_phone(claims={"email": "a.jansen@example.com"})

    deliver_mail(worker)

    [message] = smtp_server.messages
    assert message["To"].addresses[0].addr_spec == "a.jansen@example.com"


@pytest.mark.parametrize("email", ["anna@müller.example.com", "anna@xn--mller-kva.example.com"])
def test_address_with_internationalized_domain_gets_mail(enrol_phone, worker, smtp_server, email):
    enrol_phone(claims={"email": email})

    deliver_mail(worker)

    [message] = smtp_server.messages
    assert message["To"].addresses[0].addr_spec == "anna@xn--mller-kva.example.com"


def test_resumed_phone_is_not_reported_as_new(phone, enrol_phone, worker, smtp_server):
    enrol_phone(hardwareId="hardware-1", resumeDeviceId=phone.id)

    deliver_mail(worker)

    assert smtp_server.get_subjects() == [ENROLMENT_SUBJECT]


def test_added_card_is_reported(phone, provision_card, worker, smtp_server):
    provision_card(phone, last4="9001")

    deliver_mail(worker)

    assert "card ending in 9001 was added" in get_text(smtp_server.messages[-1])


def test_lock_is_reported_once(phone, worker, smtp_server):
    phone.report_lock(1)
    phone.report_lock(1)

    deliver_mail(worker)

    assert smtp_server.get_subjects() == [ENROLMENT_SUBJECT, "Your Taplet wallet is locked"]


def test_unlock_is_reported(phone, support, worker, smtp_server):
    phone.report_lock()
    support.unlock_device(phone.id)

    deliver_mail(worker)

    assert smtp_server.get_subjects()[-1] == "Your Taplet wallet is unlocked"


def test_removal_by_customer_is_reported(phone, worker, smtp_server):
    phone.remove_device()

    deliver_mail(worker)

    assert smtp_server.get_subjects()[-1] == "A phone was removed from Taplet"


def test_removal_by_support_is_reported_once(phone, support, worker, smtp_server):
    support.remove_device(phone.id)
    support.remove_device(phone.id)

    deliver_mail(worker)

    assert smtp_server.get_subjects() == [ENROLMENT_SUBJECT, "A phone was removed from Taplet"]


def test_device_label_stays_text(enrol_phone, worker, smtp_server):
    enrol_phone(deviceLabel="Zoë's {bank_name} <b>\r\nBcc: eve@example.com")

    deliver_mail(worker)

    lines = get_text(smtp_server.messages[0]).splitlines()
    assert "Phone: Zoë's {bank_name} <b> Bcc: eve@example.com" in lines


@pytest.mark.usefixtures("phone")
@pytest.mark.environment(BANK_NAME="Spořitelna, a.s.")
def test_bank_name_with_punctuation_stays_one_sender(worker, smtp_server):
    deliver_mail(worker)

    [sender] = smtp_server.messages[0]["From"].addresses
    assert (sender.display_name, sender.addr_spec) == (
        "Spořitelna, a.s.",
        "wallet@bank.example.com",
    )


@pytest.mark.usefixtures("phone")
def test_concurrent_workers_send_message_once(worker, smtp_server):
    run_concurrently([lambda: deliver_mail(worker)] * 4)

    assert smtp_server.get_subjects() == [ENROLMENT_SUBJECT]


@pytest.mark.usefixtures("phone")
def test_refused_message_is_retried(worker, smtp_server, database):
    smtp_server.refused_recipients.add("anna@example.com")
    deliver_mail(worker)
    smtp_server.refused_recipients.clear()
    skip_retry_delay(database)

    deliver_mail(worker)

    assert smtp_server.get_subjects() == [ENROLMENT_SUBJECT]


@pytest.mark.usefixtures("phone")
def test_message_is_retried_after_connection_failure(worker, smtp_server, database):
    # The local server offers no STARTTLS.
    deliver_mail(Worker(smtp_security="starttls"))
    assert smtp_server.messages == []
    skip_retry_delay(database)

    deliver_mail(worker)

    assert smtp_server.get_subjects() == [ENROLMENT_SUBJECT]


@pytest.mark.usefixtures("phone")
def test_refused_message_does_not_delay_others(enrol_phone, worker, smtp_server):
    smtp_server.refused_recipients.add("anna@example.com")
    enrol_phone("bram")

    deliver_mail(worker)

    assert smtp_server.get_subjects() == [ENROLMENT_SUBJECT]


@pytest.mark.usefixtures("phone")
def test_message_that_crashes_job_is_rescheduled(worker, database, monkeypatch):
    monkeypatch.setattr(FastMail, "send_message", AsyncMock(side_effect=RuntimeError))

    with pytest.raises(RuntimeError):
        deliver_mail(worker)

    assert database.scalar(select(PendingMail.attempt_count)) == 1


@pytest.mark.usefixtures("phone")
@pytest.mark.parametrize(("attempt_count", "expected_count"), [(78, 1), (79, 0)])
def test_message_is_abandoned_after_80_attempts(
    worker, smtp_server, database, attempt_count, expected_count
):
    smtp_server.refused_recipients.add("anna@example.com")
    database.execute(update(PendingMail).values(attempt_count=attempt_count))

    deliver_mail(worker)

    assert database.scalar(select(func.count(PendingMail.id))) == expected_count


@pytest.mark.parametrize("email", [None, "not an address", "zoë@example.com"])
def test_message_without_valid_recipient_is_dropped(enrol_phone, worker, database, email):
    enrol_phone(claims={"email": email})

    deliver_mail(worker)

    assert database.scalar(select(func.count(PendingMail.id))) == 0
