def test_api_responses_are_not_stored_by_http_caches(create_api_client, worker):
    response = create_api_client(worker).get("/time-entries")

    assert response["Cache-Control"] == "no-store"
