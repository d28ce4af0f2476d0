"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "code_requests",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("email_hmac", sa.LargeBinary(), nullable=True),
        sa.Column("client_hmac", sa.LargeBinary(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_code_requests")),
    )
    op.create_index(
        op.f("ix_code_requests_client_hmac"), "code_requests", ["client_hmac"], unique=False
    )
    op.create_index(
        op.f("ix_code_requests_email_hmac"), "code_requests", ["email_hmac"], unique=False
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hmac", sa.LargeBinary(), nullable=False),
        sa.Column("code_hmac", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("email_hmac", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "public_id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "changed_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("purged_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("record_count", sa.BigInteger(), server_default="0", nullable=False),
        sa.CheckConstraint("record_count <= 200000", name=op.f("ck_users_record_quota")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "photos",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("unused_since", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_photos_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_photos")),
    )
    op.create_table(
        "records",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("photo_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_records_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_records")),
    )
    op.create_index(
        "ix_records_tombstones",
        "records",
        ["changed_at"],
        unique=False,
        postgresql_where=sa.text("deleted"),
    )
    op.create_index(
        "ix_records_user_id_changed_at", "records", ["user_id", "changed_at"], unique=False
    )
    op.create_index(
        "ix_records_user_id_photo_id",
        "records",
        ["user_id", "photo_id"],
        unique=False,
        postgresql_where=sa.text("photo_id IS NOT NULL"),
    )
    op.create_table(
        "sessions",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "last_used_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_sessions_user_id"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(
        "ix_records_user_id_photo_id",
        table_name="records",
        postgresql_where=sa.text("photo_id IS NOT NULL"),
    )
    op.drop_index("ix_records_user_id_changed_at", table_name="records")
    op.drop_index(
        "ix_records_tombstones", table_name="records", postgresql_where=sa.text("deleted")
    )
    op.drop_table("records")
    op.drop_table("photos")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_index(op.f("ix_code_requests_email_hmac"), table_name="code_requests")
    op.drop_index(op.f("ix_code_requests_client_hmac"), table_name="code_requests")
    op.drop_table("code_requests")
