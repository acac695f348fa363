from dev.demo.company import DemoCompany, read_json
from faces.services import dismiss_duplicate_face, enroll_face

UNENROLLED_FIRST_NAME = "Eli"


def seed_faces(demo: DemoCompany) -> None:
    """Enroll the logins with the fake camera's default person, and their colleagues with its other person."""
    templates = read_json("face/templates.json")
    login_emails = {login["email"] for login in read_json("demo/logins.json")}
    for user in demo.company.users.exclude(first_name=UNENROLLED_FIRST_NAME):
        enroll_face(
            actor=user,
            user_id=user.id,
            template_vector=templates["collins" if user.email in login_emails else "hopper"],
            sample_count=3,
            model_version=1,
            consent_version=1,
        )
        dismiss_duplicate_face(actor=demo.admin, user_id=user.id)
