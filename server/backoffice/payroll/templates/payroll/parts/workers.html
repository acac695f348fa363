<div class="section-header"><h2>{% translate "Hours to export" %}</h2></div>
{% if page %}
  <div class="card table-card">
    <table>
      <thead>
        <tr>
          <th scope="col">{% translate "Person" %}</th>
          <th scope="col">{% translate "Employee number" %}</th>
          <th scope="col">{% translate "Worked" context "date" %}</th>
          {% include "payroll/parts/hour_headers.html" %}
        </tr>
      </thead>
      <tbody>
        {% for worker, rows in page %}
          {% for week_start, is_adjustment, minutes in rows %}
            <tr>
              {% if forloop.first %}
                {% time_card_url worker.id week_start as time_card_url %}
                <th scope="row" rowspan="{{ rows|length }}">{% person worker url=time_card_url detail="" %}</th>
                <td rowspan="{{ rows|length }}">{{ worker.employee_number|default:"–" }}</td>
              {% endif %}
              <td>
                {% if is_adjustment %}
                  {% blocktranslate with day=week_start|month_day asvar adjustment_label %}Adjustment, week of {{ day }}{% endblocktranslate %}
                  {% chip adjustment_label "primary" %}
                {% else %}
                  {% blocktranslate with day=week_start|month_day %}Week of {{ day }}{% endblocktranslate %}
                {% endif %}
              </td>
              {% include "payroll/parts/hour_cells.html" %}
            </tr>
          {% endfor %}
        {% endfor %}
      </tbody>
    </table>
  </div>
{% elif preview.is_repeated_period and not preview.held_weeks %}
  {% url "payroll:files" as files_url %}
  <div class="card">{% empty_state "circle-check" _("Already exported") _("Every approved hour of this period is in a file.") url=files_url action=_("Show files") %}</div>
{% else %}
  {% capture as timesheets_url %}{% url "timesheets:index" %}?week={{ period.start.isoformat }}{% endcapture %}
  <div class="card">{% empty_state "calendar-week" _("No hours are ready to export") _("A person's week is ready once all its entries are approved.") url=timesheets_url action=_("Open Timesheets") %}</div>
{% endif %}
