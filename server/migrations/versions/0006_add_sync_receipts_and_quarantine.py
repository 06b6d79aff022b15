"""Add sync receipts and quarantine"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "sync_epoch",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("restored_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sync_epoch")),
    )
    op.create_table(
        "quarantined_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("author_name", sa.Text(), nullable=False),
        sa.Column("author_credentials", sa.Text(), nullable=False),
        sa.Column("entity", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("base_version", sa.BigInteger(), nullable=True),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"],
            ["organizations.id"],
            name=op.f("fk_quarantined_items_org_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quarantined_items")),
        sa.UniqueConstraint(
            "author_id",
            "org_id",
            "entity",
            "record_id",
            name=op.f("uq_quarantined_items_author_id_org_id_entity_record_id"),
        ),
    )
    op.create_index(
        op.f("ix_quarantined_items_org_id"), "quarantined_items", ["org_id"], unique=False
    )
    op.create_table(
        "push_receipts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("result", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_push_receipts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "item_id", name=op.f("pk_push_receipts")),
    )
    op.add_column(
        "records", sa.Column("edit_version", sa.BigInteger(), server_default="0", nullable=False)
    )
    op.add_column("records", sa.Column("editor_id", sa.Uuid(), nullable=True))
    op.create_index(
        "ix_records_member_user_id",
        "records",
        [sa.literal_column("(payload ->> 'userId')")],
        unique=False,
        postgresql_where=sa.text("entity = 'member'"),
    )
    op.execute("INSERT INTO sync_epoch (id) VALUES (gen_random_uuid())")
    op.execute("""
        CREATE FUNCTION refuse_signed_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN RAISE EXCEPTION 'entity=% id=% is signed', OLD.entity, OLD.id; END $$
    """)
    op.execute("""
        CREATE TRIGGER records_signed_immutable BEFORE UPDATE ON records FOR EACH ROW
        WHEN (
            OLD.entity IN ('note', 'addendum') AND OLD.payload ->> 'status' = 'signed'
            AND (NEW.payload <> OLD.payload OR NEW.is_deleted)
        )
        EXECUTE FUNCTION refuse_signed_change()
    """)
