from tests.support.openapi import DOCUMENT, OPERATIONS
from twoyes.openapi_export import build_openapi_document


def test_committed_file_matches_the_routes():
    assert build_openapi_document() == DOCUMENT, "run `npm run generate:api`"


def test_operation_ids_are_unique():
    operation_ids = {operation.description["operationId"] for operation in OPERATIONS}

    assert len(operation_ids) == len(OPERATIONS)
