{% if export.is_download_only %}
  {% translate "Ready to download" context "export status" as status_label %}{% chip status_label "primary" %}
{% elif export.status == "sent" %}
  {% translate "Sent" context "export status" as status_label %}{% chip status_label "success" icon="check" %}
{% elif export.status == "failed" %}
  {% translate "Failed" context "export status" as status_label %}{% chip status_label "danger" icon="circle-exclamation" %}
{% else %}
  {% translate "Queued" context "export status" as status_label %}{% chip status_label icon="clock" %}
{% endif %}
