{% url "nail_reports:resolve" issue.id as resolve_url %}
<button class="button small" {% dialog_attributes resolve_url %}>{% icon "check" %}{% translate "Resolve" %}</button>
