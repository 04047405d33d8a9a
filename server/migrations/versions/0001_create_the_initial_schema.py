"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "agents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("is_disabled", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_agents"),
        sa.UniqueConstraint("username", name="uq_agents_username"),
    )
    op.create_table(
        "customers",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name="pk_customers"),
    )
    op.create_index("ix_customers_email", "customers", [sa.literal_column("lower(email)")])
    op.create_table(
        "exchange_rates",
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("units_per_eur", sa.Numeric(), nullable=False),
        sa.PrimaryKeyConstraint("currency", name="pk_exchange_rates"),
    )
    op.create_table(
        "terms_versions",
        sa.Column("version", sa.Text(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column(
            "published_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("version", name="pk_terms_versions"),
    )
    op.create_index("ix_terms_versions_published_at", "terms_versions", ["published_at"])
    op.create_table(
        "cards",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("customer_id", sa.Text(), nullable=False),
        sa.Column("last4", sa.Text(), nullable=False),
        sa.Column("expiry_month", sa.Date(), nullable=False),
        sa.Column("network", sa.String(32), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("funding", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("is_eligible", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["customer_id"], ["customers.id"], name="fk_cards_customer_id"),
        sa.PrimaryKeyConstraint("id", name="pk_cards"),
    )
    op.create_index("ix_cards_customer_id", "cards", ["customer_id"])
    op.create_index("ix_cards_status_expiry_month", "cards", ["status", "expiry_month"])
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Text(), nullable=False),
        sa.Column("hardware_id", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("platform", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("lock_number", sa.Integer(), nullable=False),
        sa.Column("cleared_lock_number", sa.Integer(), nullable=False),
        sa.Column("payment_mode", sa.String(32), nullable=False),
        sa.Column("biometrics_enabled", sa.Boolean(), nullable=False),
        sa.Column(
            "enrolled_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "last_synced_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "status = 'removed' OR (status = 'locked') = (lock_number > cleared_lock_number)",
            name=op.f("ck_devices_status_matches_lock_numbers"),
        ),
        sa.ForeignKeyConstraint(["customer_id"], ["customers.id"], name="fk_devices_customer_id"),
        sa.PrimaryKeyConstraint("id", name="pk_devices"),
    )
    op.create_index("ix_devices_customer_id_enrolled_at", "devices", ["customer_id", "enrolled_at"])
    op.create_index(
        "uq_devices_enrolled_hardware",
        "devices",
        ["customer_id", "hardware_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'removed'"),
    )
    op.create_table(
        "audit_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("action", sa.String(32), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("query", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name="fk_audit_events_device_id"),
        sa.ForeignKeyConstraint(["username"], ["agents.username"], name="fk_audit_events_username"),
        sa.PrimaryKeyConstraint("id", name="pk_audit_events"),
    )
    op.create_index("ix_audit_events_device_id_id", "audit_events", ["device_id", "id"])
    op.create_table(
        "pending_mail",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("card_last4", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column(
            "next_attempt_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name="fk_pending_mail_device_id"),
        sa.PrimaryKeyConstraint("id", name="pk_pending_mail"),
    )
    op.create_index("ix_pending_mail_next_attempt_at", "pending_mail", ["next_attempt_at"])
    op.create_table(
        "wallet_cards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("card_id", sa.Text(), nullable=False),
        sa.Column("accepted_terms_version", sa.Text(), nullable=False),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.Column("is_suspended_by_user", sa.Boolean(), nullable=False),
        sa.Column(
            "added_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("token_number", sa.Text(), nullable=True),
        sa.Column("token_expiry", sa.Text(), nullable=True),
        sa.Column("token_aip", sa.Text(), nullable=True),
        sa.Column("last_prepared_atc", sa.Integer(), nullable=False),
        sa.Column("last_used_atc", sa.Integer(), nullable=False),
        sa.Column("keys_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "num_nulls(token_number, token_expiry, token_aip) IN (0, 3)",
            name=op.f("ck_wallet_cards_token_is_complete"),
        ),
        sa.CheckConstraint(
            "removed_at IS NULL OR NOT is_default",
            name=op.f("ck_wallet_cards_default_is_not_removed"),
        ),
        sa.ForeignKeyConstraint(
            ["accepted_terms_version"],
            ["terms_versions.version"],
            name="fk_wallet_cards_accepted_terms_version",
        ),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name="fk_wallet_cards_card_id"),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name="fk_wallet_cards_device_id"),
        sa.PrimaryKeyConstraint("id", name="pk_wallet_cards"),
        sa.UniqueConstraint("token_number", name="uq_wallet_cards_token_number"),
    )
    op.create_index("ix_wallet_cards_card_id", "wallet_cards", ["card_id"])
    op.create_index(
        "ix_wallet_cards_keys_requested_at",
        "wallet_cards",
        ["keys_requested_at"],
        postgresql_where=sa.text("keys_requested_at IS NOT NULL"),
    )
    op.create_index(
        "uq_wallet_cards_card_per_device",
        "wallet_cards",
        ["device_id", "card_id"],
        unique=True,
        postgresql_where=sa.text("removed_at IS NULL"),
    )
    op.create_index(
        "uq_wallet_cards_default_per_device",
        "wallet_cards",
        ["device_id"],
        unique=True,
        postgresql_where=sa.text("is_default"),
    )
    op.create_table(
        "authorizations",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("request_digest", sa.LargeBinary(), nullable=False),
        sa.Column(
            "at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("merchant_name", sa.Text(), nullable=False),
        sa.Column("wallet_card_id", sa.Uuid(), nullable=True),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("atc", sa.Integer(), nullable=True),
        sa.Column("auth_level", sa.String(32), nullable=True),
        sa.Column("is_abroad", sa.Boolean(), nullable=True),
        sa.Column("is_verified", sa.Boolean(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("decline_reason", sa.String(32), nullable=True),
        sa.CheckConstraint(
            "is_verified OR status = 'declined'",
            name=op.f("ck_authorizations_unverified_is_declined"),
        ),
        sa.CheckConstraint(
            "atc IS NOT NULL OR NOT is_verified",
            name=op.f("ck_authorizations_verified_consumes_key"),
        ),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name="fk_authorizations_device_id"),
        sa.ForeignKeyConstraint(
            ["wallet_card_id"], ["wallet_cards.id"], name="fk_authorizations_wallet_card_id"
        ),
        sa.PrimaryKeyConstraint("id", name="pk_authorizations"),
        sa.UniqueConstraint("reference", name="uq_authorizations_reference"),
        sa.UniqueConstraint("wallet_card_id", "atc", name="uq_authorizations_wallet_card_id_atc"),
    )
    op.create_index(
        "ix_authorizations_declines",
        "authorizations",
        ["device_id", "at"],
        postgresql_where=sa.text("decline_reason IS NOT NULL"),
    )
    op.create_index(
        "ix_authorizations_transactions",
        "authorizations",
        ["device_id", "at"],
        postgresql_where=sa.text("atc IS NOT NULL"),
    )
    op.create_table(
        "payment_keys",
        sa.Column("wallet_card_id", sa.Uuid(), nullable=False),
        sa.Column("atc", sa.Integer(), nullable=False),
        sa.Column("encrypted_key", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["wallet_card_id"], ["wallet_cards.id"], name="fk_payment_keys_wallet_card_id"
        ),
        sa.PrimaryKeyConstraint("wallet_card_id", "atc", name="pk_payment_keys"),
    )
    op.create_index(
        "ix_payment_keys_expires_at",
        "payment_keys",
        ["expires_at"],
        postgresql_where=sa.text("expires_at IS NOT NULL"),
    )
    op.execute("""
        CREATE FUNCTION reject_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION 'audit_events is append-only';
        END $$
    """)
    op.execute("""
        CREATE TRIGGER audit_events_append_only
        BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
        FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_change()
    """)


def downgrade() -> None:
    op.drop_table("payment_keys")
    op.drop_table("authorizations")
    op.drop_table("wallet_cards")
    op.drop_table("pending_mail")
    op.drop_table("audit_events")
    op.drop_table("devices")
    op.drop_table("cards")
    op.drop_table("terms_versions")
    op.drop_table("exchange_rates")
    op.drop_table("customers")
    op.drop_table("agents")
    op.execute("DROP FUNCTION reject_audit_change")
