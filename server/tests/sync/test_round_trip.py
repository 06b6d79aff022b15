def test_pushed_visit_reaches_a_colleague(factory):
    admin = factory.create_account(is_admin=True)
    colleague = factory.create_account(org_id=admin.org_id)

    visit_id = factory.create_visit(admin)

    assert factory.pull_payloads(colleague, "visit")[visit_id]["clinicianId"] == admin.id
