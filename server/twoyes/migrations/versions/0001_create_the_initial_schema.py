"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None

COUPLE_STATUS = sa.Enum("pairing", "active", "dissolved", name="couplestatus")
BUILTIN_CATEGORY_KEY = sa.Enum(
    "groceries",
    "eating_out",
    "home",
    "electronics",
    "clothing",
    "health",
    "hobbies",
    "travel",
    "gifts",
    "other",
    name="builtincategorykey",
)
ASK_REASON = sa.Enum("always_ask", "no_limit", "over_limit", "manual", name="askreason")
REQUEST_STATUS = sa.Enum(
    "auto_approved",
    "pending",
    "approved",
    "approved_with_conditions",
    "declined",
    "compromise_proposed",
    "compromise_accepted",
    "paused",
    "withdrawn",
    name="requeststatus",
)
RULE_CHANGE_KIND = sa.Enum(
    "limit",
    "always_ask",
    "agreement_add",
    "agreement_remove",
    "category_add",
    "category_archive",
    name="rulechangekind",
)
RULE_CHANGE_STATUS = sa.Enum(
    "pending", "confirmed", "declined", "superseded", "withdrawn", name="rulechangestatus"
)
NOTIFICATION_TYPE = sa.Enum(
    "partner_joined",
    "couple_dissolved",
    "request_created",
    "request_auto_approved",
    "request_approved",
    "request_approved_with_conditions",
    "request_declined",
    "compromise_proposed",
    "compromise_accepted",
    "compromise_rejected",
    "request_paused",
    "pause_ended",
    "request_withdrawn",
    "request_bought",
    "request_commented",
    "request_reminded",
    "rule_change_proposed",
    "rule_change_confirmed",
    "rule_change_declined",
    name="notificationtype",
)
REQUEST_EVENT_TYPE = sa.Enum(
    "created",
    "auto_approved",
    "answered",
    "compromise_proposed",
    "compromise_accepted",
    "compromise_rejected",
    "paused",
    "resumed",
    "withdrawn",
    "bought",
    "commented",
    "reminded",
    name="requesteventtype",
)


def upgrade() -> None:
    op.create_table(
        "attempts",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attempts")),
    )
    op.create_index(
        op.f("ix_attempts_key_hash_created_at"),
        "attempts",
        ["key_hash", "created_at"],
        unique=False,
    )

    op.create_table(
        "couples",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("status", COUPLE_STATUS, nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("currency_exponent", sa.Integer(), nullable=False),
        sa.Column("approval_limit_minor", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dissolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'dissolved') = (dissolved_at IS NOT NULL)",
            name=op.f("ck_couples_dissolved_at_if_dissolved"),
        ),
        sa.CheckConstraint("currency ~ '^[A-Z]{3}$'", name=op.f("ck_couples_currency_code")),
        sa.CheckConstraint(
            "approval_limit_minor BETWEEN 0 AND 99999999",
            name=op.f("ck_couples_approval_limit_range"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_couples")),
    )

    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.LargeBinary(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_sign_in_codes")),
    )

    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("notifications_enabled", sa.Boolean(), nullable=False),
        sa.Column("notification_delivery_failed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(deleted_at IS NULL) = (email IS NOT NULL)", name=op.f("ck_users_email_until_deleted")
        ),
        sa.CheckConstraint(
            "char_length(display_name) BETWEEN 1 AND 40", name=op.f("ck_users_display_name_length")
        ),
        sa.CheckConstraint(
            "deleted_at IS NULL OR display_name IS NULL", name=op.f("ck_users_name_until_deleted")
        ),
        sa.CheckConstraint("email = lower(email)", name=op.f("ck_users_email_lowercase")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )

    op.create_table(
        "categories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("folded_name", sa.Text(), nullable=False),
        sa.Column("builtin_key", BUILTIN_CATEGORY_KEY, nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("always_ask", sa.Boolean(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "char_length(name) BETWEEN 1 AND 30", name=op.f("ck_categories_name_length")
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"], ["couples.id"], name=op.f("fk_categories_couple_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_categories")),
        sa.UniqueConstraint(
            "couple_id", "folded_name", name=op.f("uq_categories_couple_id_folded_name")
        ),
        sa.UniqueConstraint("couple_id", "id", name=op.f("uq_categories_couple_id_id")),
    )

    op.create_table(
        "invites",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["couple_id"], ["couples.id"], name=op.f("fk_invites_couple_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_invites_created_by")),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_invites")),
        sa.UniqueConstraint("couple_id", name=op.f("uq_invites_couple_id")),
    )
    op.create_index(
        op.f("ix_invites_expires_at"),
        "invites",
        ["expires_at"],
        unique=False,
        postgresql_where="NOT used",
    )

    op.create_table(
        "memberships",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("is_current", sa.Boolean(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "char_length(name) BETWEEN 1 AND 40", name=op.f("ck_memberships_name_length")
        ),
        sa.CheckConstraint("position IN (0, 1)", name=op.f("ck_memberships_at_most_two_members")),
        sa.ForeignKeyConstraint(
            ["couple_id"], ["couples.id"], name=op.f("fk_memberships_couple_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.PrimaryKeyConstraint("user_id", "couple_id", name=op.f("pk_memberships")),
        sa.UniqueConstraint(
            "couple_id", "position", name=op.f("uq_memberships_couple_id_position")
        ),
    )
    op.create_index(
        "uq_memberships_current",
        "memberships",
        ["user_id"],
        unique=True,
        postgresql_where="is_current",
    )

    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_last_used_at"), "sessions", ["last_used_at"], unique=False)
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)

    op.create_table(
        "purchase_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("search_title", sa.Text(), nullable=False),
        sa.Column("amount_minor", sa.Integer(), nullable=False),
        sa.Column("link", sa.Text(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("manual", sa.Boolean(), nullable=False),
        sa.Column("has_photo", sa.Boolean(), nullable=False),
        sa.Column("ask_reason", ASK_REASON, nullable=True),
        sa.Column("approval_limit_minor", sa.Integer(), nullable=False),
        sa.Column("status", REQUEST_STATUS, nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("paused_from_status", REQUEST_STATUS, nullable=True),
        sa.Column("pause_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("conditions", sa.Text(), nullable=True),
        sa.Column("compromise_note", sa.Text(), nullable=True),
        sa.Column("compromise_amount_minor", sa.Integer(), nullable=True),
        sa.Column("bought", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'approved_with_conditions') = (conditions IS NOT NULL)",
            name=op.f("ck_purchase_requests_conditions_if_conditional"),
        ),
        sa.CheckConstraint(
            "(status = 'auto_approved') = (ask_reason IS NULL)",
            name=op.f("ck_purchase_requests_ask_reason_if_asked"),
        ),
        sa.CheckConstraint(
            "(status = 'paused') = (pause_until IS NOT NULL)",
            name=op.f("ck_purchase_requests_pause_until_if_paused"),
        ),
        sa.CheckConstraint(
            "(status = 'paused') = (paused_from_status IS NOT NULL)",
            name=op.f("ck_purchase_requests_paused_from_if_paused"),
        ),
        sa.CheckConstraint(
            "(status IN ('pending', 'compromise_proposed', 'paused')) = (closed_at IS NULL)",
            name=op.f("ck_purchase_requests_closed_at_if_closed"),
        ),
        sa.CheckConstraint(
            "NOT bought OR (closed_at IS NOT NULL AND status NOT IN ('declined', 'withdrawn'))",
            name=op.f("ck_purchase_requests_bought_only_if_approved"),
        ),
        sa.CheckConstraint(
            "paused_from_status IN ('pending', 'compromise_proposed')",
            name=op.f("ck_purchase_requests_paused_from_open"),
        ),
        sa.CheckConstraint(
            "status NOT IN ('compromise_proposed', 'compromise_accepted')"
            " OR compromise_note IS NOT NULL",
            name=op.f("ck_purchase_requests_note_if_compromise"),
        ),
        sa.CheckConstraint(
            "amount_minor BETWEEN 1 AND 99999999", name=op.f("ck_purchase_requests_amount_range")
        ),
        sa.CheckConstraint(
            "char_length(title) BETWEEN 1 AND 80", name=op.f("ck_purchase_requests_title_length")
        ),
        sa.CheckConstraint(
            "compromise_amount_minor BETWEEN 1 AND amount_minor - 1",
            name=op.f("ck_purchase_requests_compromise_amount_range"),
        ),
        sa.ForeignKeyConstraint(
            ["couple_id", "category_id"],
            ["categories.couple_id", "categories.id"],
            name=op.f("fk_purchase_requests_couple_id_category_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"],
            ["couples.id"],
            name=op.f("fk_purchase_requests_couple_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["requester_id", "couple_id"],
            ["memberships.user_id", "memberships.couple_id"],
            name=op.f("fk_purchase_requests_requester_id_couple_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchase_requests")),
    )
    op.create_index(
        op.f("ix_purchase_requests_couple_id_created_at_id"),
        "purchase_requests",
        ["couple_id", "created_at", "id"],
        unique=False,
        postgresql_where="closed_at IS NULL",
    )
    op.create_index(
        "ix_purchase_requests_history",
        "purchase_requests",
        ["couple_id", "closed_at", "id", "status", "category_id"],
        unique=False,
        postgresql_include=["search_title"],
    )
    op.create_index(
        op.f("ix_purchase_requests_pause_until"),
        "purchase_requests",
        ["pause_until"],
        unique=False,
        postgresql_where="pause_until IS NOT NULL",
    )

    op.create_table(
        "rule_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("proposer_id", sa.Uuid(), nullable=False),
        sa.Column("kind", RULE_CHANGE_KIND, nullable=False),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("target_key", sa.Text(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("old_value", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("new_value", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("status", RULE_CHANGE_STATUS, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'pending') = (decided_at IS NULL)",
            name=op.f("ck_rule_changes_decided_at_if_decided"),
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"],
            ["couples.id"],
            name=op.f("fk_rule_changes_couple_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["proposer_id", "couple_id"],
            ["memberships.user_id", "memberships.couple_id"],
            name=op.f("fk_rule_changes_proposer_id_couple_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rule_changes")),
    )
    op.create_index(op.f("ix_rule_changes_couple_id"), "rule_changes", ["couple_id"], unique=False)
    op.create_index(
        "uq_rule_changes_pending_target",
        "rule_changes",
        ["couple_id", "kind", "target_key"],
        unique=True,
        postgresql_where="decided_at IS NULL",
    )

    op.create_table(
        "agreements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("source_request_id", sa.Uuid(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "char_length(text) BETWEEN 1 AND 300", name=op.f("ck_agreements_text_length")
        ),
        sa.ForeignKeyConstraint(
            ["couple_id"], ["couples.id"], name=op.f("fk_agreements_couple_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["source_request_id"],
            ["purchase_requests.id"],
            name=op.f("fk_agreements_source_request_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_agreements")),
    )
    op.create_index(op.f("ix_agreements_couple_id"), "agreements", ["couple_id"], unique=False)
    op.create_index(
        op.f("ix_agreements_source_request_id"), "agreements", ["source_request_id"], unique=False
    )

    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("type", NOTIFICATION_TYPE, nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("actor_name", sa.Text(), nullable=True),
        sa.Column("couple_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("rule_change_id", sa.Uuid(), nullable=True),
        sa.Column("request_title", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_push_pending", sa.Boolean(), nullable=False),
        sa.Column("email_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id")),
        sa.ForeignKeyConstraint(
            ["couple_id"],
            ["couples.id"],
            name=op.f("fk_notifications_couple_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["users.id"], name=op.f("fk_notifications_recipient_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["purchase_requests.id"],
            name=op.f("fk_notifications_request_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["rule_change_id"],
            ["rule_changes.id"],
            name=op.f("fk_notifications_rule_change_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_couple_id"), "notifications", ["couple_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_created_at"),
        "notifications",
        ["created_at"],
        unique=False,
        postgresql_where="is_push_pending",
    )
    op.create_index(
        op.f("ix_notifications_email_due_at"),
        "notifications",
        ["email_due_at"],
        unique=False,
        postgresql_where="email_due_at IS NOT NULL",
    )
    op.create_index(
        op.f("ix_notifications_recipient_id_created_at"),
        "notifications",
        ["recipient_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_request_id"), "notifications", ["request_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_rule_change_id"), "notifications", ["rule_change_id"], unique=False
    )

    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("upload_hash", sa.LargeBinary(), nullable=False),
        sa.Column("upload_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["purchase_requests.id"],
            name=op.f("fk_photos_request_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
        sa.UniqueConstraint("request_id", name=op.f("uq_photos_request_id")),
    )

    op.create_table(
        "request_events",
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("type", REQUEST_EVENT_TYPE, nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("answer", REQUEST_STATUS, nullable=True),
        sa.Column("compromise_amount_minor", sa.Integer(), nullable=True),
        sa.Column("duration_hours", sa.Integer(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(type = 'answered') = (answer IS NOT NULL)",
            name=op.f("ck_request_events_answer_if_answered"),
        ),
        sa.CheckConstraint(
            "char_length(note) BETWEEN 1 AND 300", name=op.f("ck_request_events_note_length")
        ),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_request_events_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["purchase_requests.id"],
            name=op.f("fk_request_events_request_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("request_id", "id", name=op.f("pk_request_events")),
        sa.UniqueConstraint(
            "request_id", "position", name=op.f("uq_request_events_request_id_position")
        ),
    )


def downgrade() -> None:
    op.drop_table("request_events")
    op.drop_table("photos")
    op.drop_table("notifications")
    op.drop_table("agreements")
    op.drop_table("rule_changes")
    op.drop_table("purchase_requests")
    op.drop_table("sessions")
    op.drop_table("memberships")
    op.drop_table("invites")
    op.drop_table("categories")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_table("couples")
    op.drop_table("attempts")
    op.execute("DROP TYPE askreason")
    op.execute("DROP TYPE builtincategorykey")
    op.execute("DROP TYPE couplestatus")
    op.execute("DROP TYPE notificationtype")
    op.execute("DROP TYPE requesteventtype")
    op.execute("DROP TYPE requeststatus")
    op.execute("DROP TYPE rulechangekind")
    op.execute("DROP TYPE rulechangestatus")
