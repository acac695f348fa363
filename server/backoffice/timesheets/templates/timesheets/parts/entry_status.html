{% if entry.voided_at %}
  {% translate "Voided" context "time entry" as label %}{% chip label "danger" %}
{% elif entry.needs_review %}
  {% chip _("To review") "warning" icon="flag" %}
{% elif entry.status == "open" %}
  {% chip _("On the clock") "success" %}
{% elif entry.status == "approved" %}
  {% translate "Approved" context "time entry" as label %}{% chip label "success" icon="check" %}
{% elif entry.status == "edited" %}
  {% translate "Edited" context "time entry" as label %}{% chip label "primary" %}
{% else %}
  {% translate "Ready" context "time entry" as label %}{% chip label "primary" %}
{% endif %}
