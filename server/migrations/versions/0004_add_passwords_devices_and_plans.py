"""Add passwords, devices and plans"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "plan_grants",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("plan", sa.Text(), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_plan_grants_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_plan_grants")),
    )
    op.add_column(
        "device_sessions", sa.Column("device_name", sa.Text(), server_default="", nullable=False)
    )
    op.add_column(
        "device_sessions",
        sa.Column(
            "renewed_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
    )
    op.add_column(
        "device_sessions", sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.alter_column("device_sessions", "user_id", existing_type=sa.UUID(), nullable=True)
    op.drop_constraint(op.f("fk_device_sessions_user_id"), "device_sessions", type_="foreignkey")
    op.create_foreign_key(
        op.f("fk_device_sessions_user_id"),
        "device_sessions",
        "users",
        ["user_id"],
        ["id"],
        ondelete="SET NULL",
    )
    op.add_column(
        "users",
        sa.Column(
            "is_first_drive_commute", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
    )
    op.add_column("users", sa.Column("password_hash", sa.Text(), nullable=True))
