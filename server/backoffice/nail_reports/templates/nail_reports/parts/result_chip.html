{% if report.status == "draft" %}
  {% chip report.get_status_display %}
{% elif report.open_issue_count %}
  {% blocktranslate asvar label count count=report.open_issue_count %}{{ count }} open issue{% plural %}{{ count }} open issues{% endblocktranslate %}
  {% chip label "danger" icon="triangle-exclamation" %}
{% elif report.issues %}
  {% chip _("All corrected") "primary" icon="check" %}
{% else %}
  {% chip _("All passed") "success" icon="check" %}
{% endif %}
