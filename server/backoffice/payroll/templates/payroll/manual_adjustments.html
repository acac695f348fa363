{% extends "payroll/layout.html" %}

{% block content %}
  <div id="results" class="stack" data-live="exports">
    {% if page %}
      <p class="notice tone-primary">{% icon "circle-info" %}{% translate "These hours were exported, then taken back by a correction. The file could not carry a negative number, so enter each one in your payroll system." %}</p>
      <div class="card table-card">
        <table>
          <thead>
            <tr>
              <th scope="col">{% translate "Person" %}</th>
              <th scope="col">{% translate "Worked" context "date" %}</th>
              {% include "payroll/parts/hour_headers.html" %}
              <th scope="col"><span class="visually-hidden">{% translate "Status" %}</span></th>
            </tr>
          </thead>
          <tbody>
            {% for adjustment in page %}
              {% capture as employee_label %}{% if adjustment.user.employee_number %}{% blocktranslate with number=adjustment.user.employee_number %}Employee {{ number }}{% endblocktranslate %}{% endif %}{% endcapture %}
              <tr>
                <th scope="row">{% person adjustment.user detail=employee_label %}</th>
                <td>
                  <span class="row-text">
                    {% if adjustment.day %}{{ adjustment.day|weekday_date }} · {{ adjustment.project.name }}
                    {% else %}<span class="nowrap">{% blocktranslate with day=adjustment.week_start|month_day %}Week of {{ day }}{% endblocktranslate %}</span>{% endif %}
                    <small>{% blocktranslate with day=adjustment.export.created_at|month_day %}From the export of {{ day }}{% endblocktranslate %}</small>
                  </span>
                </td>
                {% include "payroll/parts/hour_cells.html" with minutes=adjustment.minutes %}
                <td class="row-actions">
                  {% if adjustment.entered_at %}
                    {% chip _("Entered") "success" icon="check" %}
                    <button id="adjustment-{{ adjustment.id }}" class="link-button" hx-post="{% url 'payroll:undo_entered' adjustment.id %}">{% translate "Undo" %}</button>
                  {% else %}
                    <button id="adjustment-{{ adjustment.id }}" class="button small" hx-post="{% url 'payroll:mark_entered' adjustment.id %}">{% translate "Mark as entered" %}</button>
                  {% endif %}
                </td>
              </tr>
            {% endfor %}
          </tbody>
        </table>
      </div>
      {% pagination page %}
    {% else %}
      <div class="card">{% empty_state "circle-check" _("Nothing to enter by hand") _("When a format cannot carry a negative adjustment, it is listed here.") %}</div>
    {% endif %}
  </div>
{% endblock %}
