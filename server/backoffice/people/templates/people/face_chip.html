{% if is_admin and person.face_profile.duplicate_of %}{% chip _("Duplicate face") "danger" "flag" %}
{% elif face_status == "enrolled" %}{% chip _("Face set up") "success" "check" %}
{% elif face_status == "reset_required" and person.deactivated_at %}{% chip _("Face data deleted") %}
{% elif face_status == "reset_required" and is_admin and person.face_consents.all.0.withdrawn_at %}{% chip _("Consent withdrawn") %}
{% elif face_status == "reset_required" %}{% chip _("Face needs a reset") "warning" %}
{% else %}{% chip _("Face not set up") %}{% endif %}
