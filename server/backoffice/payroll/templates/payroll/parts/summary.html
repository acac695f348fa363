{% with hours=preview.total_hours %}
  <div class="stat-tiles">
    {% blocktranslate count count=preview.workers|length asvar people_label %}Person to pay{% plural %}People to pay{% endblocktranslate %}
    {% stat_tile preview.workers|length|floatformat:"g" people_label %}
    {% stat_tile hours.0|floatformat:"2g" _("Regular hours") %}
    {% stat_tile hours.1|floatformat:"2g" _("Overtime hours") %}
    {% stat_tile hours.2|floatformat:"2g" _("Double-time hours") %}
  </div>
{% endwith %}

<form class="card cluster" hx-post="{% url 'payroll:export' %}" hx-sync="this:drop"
      hx-confirm="{% if preview.held_weeks %}{% translate 'Some hours are held back, and will go into a later file. Export the rest now?' %}{% else %}{% translate 'Export these hours? Later corrections will go into the next file as adjustments.' %}{% endif %}{% if preview.is_first_export %} {% translate 'After this first export, the time zone and week start cannot change.' %}{% endif %}">
  {% icon_tile "money-check-dollar" %}
  <span class="row-text">
    <span class="row-title">{{ period.start|month_day }} – {{ period.end|full_date }}</span>
    <small>{{ integration.get_format_display }} · {{ integration.destination_label }}</small>
  </span>
  <input type="hidden" name="period_start" value="{{ period.start.isoformat }}">
  <input type="hidden" name="period_end" value="{{ period.end.isoformat }}">
  {% url "integrations:edit" "payroll" as edit_url %}
  <button id="edit-payroll" class="button" {% dialog_attributes edit_url %}>{% translate "Set up" context "verb" %}</button>
  <button id="export-payroll" class="button primary" {% if not preview.is_exportable %}disabled{% endif %}>{% icon "file-export" %}{% translate "Export payroll" %}</button>
</form>
