from io import StringIO

from django.core.management import call_command


def test_openapi_file_is_current(settings):
    output = StringIO()

    call_command("spectacular", "--validate", "--fail-on-warn", stdout=output)

    is_current = output.getvalue() == (settings.BASE_DIR / "openapi.yaml").read_text()
    assert is_current, "openapi.yaml is stale: run `npm run generate:api`."


def test_no_migration_is_missing(db):
    output = StringIO()

    call_command("makemigrations", "--dry-run", stdout=output)

    assert output.getvalue() == "No changes detected\n"
