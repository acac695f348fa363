{% if log.reports %}
  <div class="section-header"><h3>{% translate "Nail reports" %}</h3></div>
  {% include "nail_reports/parts/report_table.html" with reports=log.reports %}
{% endif %}
{% if log.resolved_issues %}
  <div class="section-header"><h3>{% translate "Issues resolved" %}</h3></div>
  {% include "nail_reports/parts/issue_list.html" with issues=log.resolved_issues %}
{% endif %}
{% if log.tickets %}
  <div class="section-header"><h3>{% translate "T&M tickets" %}</h3></div>
  {% include "tickets/parts/ticket_table.html" %}
{% endif %}
{% if log.photos %}
  {% capture as link_query %}?project={{ project.id }}&amp;start_date={{ day.isoformat }}&amp;end_date={{ day.isoformat }}{% endcapture %}
  <div class="section-header">
    <h3>{% translate "Photos" %}</h3>
    {% if log.photo_count > log.photos|length %}
      <a href="{% url 'photos:index' %}{{ link_query }}">{% blocktranslate with shown=log.photos|length total=log.photo_count %}Showing {{ shown }} of {{ total }}. See all{% endblocktranslate %}</a>
    {% endif %}
  </div>
  {% include "photos/parts/photo_grid.html" with photos=log.photos has_captions=True %}
{% endif %}
