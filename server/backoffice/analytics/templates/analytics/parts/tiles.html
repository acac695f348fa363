{% capture as late_url %}{% url "analytics:late_arrivals" period.project.id %}?days={{ period.day_count }}{% endcapture %}
{% capture as photos_url %}{% url "photos:index" %}?project={{ period.project.id }}&amp;start_date={{ period.start_date.isoformat }}&amp;end_date={{ period.end_date.isoformat }}{% endcapture %}
{% capture as issues_url %}{% url "nail_reports:issues" %}?project={{ period.project.id }}{% endcapture %}
{% blocktranslate asvar arrival_note with on_time=summary.on_time_count|floatformat:"g" total=summary.arrival_count|floatformat:"g" %}Arrivals on time: {{ on_time }} of {{ total }}{% endblocktranslate %}

<div class="stat-tiles">
  {% stat_tile overtime_share _("Overtime share") url=hours_url|add:"&subset=overtime" note=summary.premium_minutes|duration %}
  {% stat_tile on_time_rate _("On-time rate") url=late_url note=arrival_note %}
  {% stat_tile summary.photo_count|floatformat:"g" _("Photos") url=photos_url note=_("Taken in this period") %}
  {% stat_tile summary.open_issue_count _("Open issues") tone=summary.open_issue_count|yesno:"danger," url=issues_url note=_("Failed nail items of any date") %}
</div>
