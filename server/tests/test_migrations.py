import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import CheckConstraint, text

from taplet.models import Model
from tests.harness.infrastructure import ALEMBIC_CONFIG


def list_differences_from_models(database):
    context = MigrationContext.configure(database, opts={"compare_server_default": True})
    return compare_metadata(context, Model.metadata)


def test_migrations_match_models(database):
    assert list_differences_from_models(database) == []


def test_migrations_create_check_constraints_of_models(database):
    expected_names = {
        constraint.name
        for table in Model.metadata.sorted_tables
        for constraint in table.constraints
        if isinstance(constraint, CheckConstraint)
    }

    names = database.scalars(text("SELECT conname FROM pg_constraint WHERE conname ^@ 'ck_'"))

    assert set(names) == expected_names


@pytest.mark.usefixtures("environment")
def test_migrations_apply_again_after_downgrade(database):
    command.downgrade(ALEMBIC_CONFIG, "base")

    command.upgrade(ALEMBIC_CONFIG, "head")

    assert list_differences_from_models(database) == []
