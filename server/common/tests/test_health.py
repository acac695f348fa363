def test_health_answers_without_a_token(create_api_client):
    response = create_api_client().get("/health")

    assert response.status_code == 200
