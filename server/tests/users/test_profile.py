def test_update_keeps_omitted_fields(client, factory):
    headers = factory.create_account().headers
    client.patch("/me", json={"theme": "dark"}, headers=headers)

    profile = client.patch("/me", json={"units": "km"}, headers=headers).json()

    assert (profile["theme"], profile["units"]) == ("dark", "km")


def test_update_ignores_role_and_sign_up_time(client, factory):
    headers = factory.create_account().headers
    profile = client.get("/me", headers=headers).json()

    body = {"role": "admin", "createdAt": "2100-01-01T00:00:00Z"}

    assert client.patch("/me", json=body, headers=headers).json() == profile


def test_new_name_reaches_colleagues(client, factory):
    admin = factory.create_account(is_admin=True)
    member = factory.create_account(org_id=admin.org_id)

    client.patch("/me", json={"displayName": " Priya Raman "}, headers=member.headers)

    members = factory.pull_payloads(admin, "member").values()
    assert "Priya Raman" in [payload["displayName"] for payload in members]
