<div class="card table-card">
  <table class="timesheet-grid">
    <thead>
      <tr>
        <th class="selection screen-only"><input id="select-all" type="checkbox" aria-label="{% translate 'Select everyone on this page' %}"></th>
        <th>{% translate "Person" %}</th>
        {% for day in timesheets.0.days %}<th class="numeric{% if day.date == today %} today{% endif %}">{{ day.date|date:"D"|capfirst }} <span class="day-number">{{ day.date.day }}</span></th>{% endfor %}
        <th class="numeric">{% translate "Regular" context "pay class" %}</th>
        <th class="numeric">{% translate "Overtime" context "pay class" %}</th>
        {% if has_double_time %}<th class="numeric">{% translate "Double" context "pay class" %}</th>{% endif %}
        <th class="numeric">{% translate "Total" %}</th>
        <th class="centered nowrap">{% translate "Sign-off" %}</th>
        <th class="wide-screen-only">{% translate "Status" %}</th>
      </tr>
    </thead>
    <tbody>
      {% for timesheet in timesheets %}
        {% time_card_url timesheet.user.id week_start as time_card_url %}
        {% capture as status_chips %}{% include "timesheets/parts/timesheet_status.html" %}{% endcapture %}
        <tr>
          <td class="selection screen-only">
            {% if timesheet.approvable_entry_ids %}
              <input type="checkbox" name="entry_ids" value="{{ timesheet.approvable_entry_ids|join:' ' }}" autocomplete="off" aria-label="{% blocktranslate with name=timesheet.user.full_name %}Select {{ name }}{% endblocktranslate %}">
            {% endif %}
          </td>
          <th scope="row">{% person timesheet.user url=time_card_url %}<div class="narrow-screen-only">{{ status_chips }}</div></th>
          {% for day in timesheet.days %}
            <td class="numeric muted">
              {% if day.needs_review %}
                <a class="day-hours chip tone-warning" href="{{ time_card_url }}">{% icon "flag" %}{{ day.worked_minutes|hours }}<span class="visually-hidden">{% translate "To review" %}</span></a>
              {% elif day.has_open_entry %}
                <a class="day-hours" href="{{ time_card_url }}" title="{% translate 'On the clock' %}">{% icon "circle" %}{% if day.worked_minutes %}{{ day.worked_minutes|hours }}{% else %}{% translate "In" context "on the clock" %}{% endif %}</a>
              {% elif day.worked_minutes %}
                <a class="day-hours" href="{{ time_card_url }}" tabindex="-1">{{ day.worked_minutes|hours }}</a>
              {% else %}–{% endif %}
            </td>
          {% endfor %}
          {% pay_class_cells timesheet is_decimal=True has_double_time=has_double_time %}
          <td class="centered muted">
            {% if timesheet.signed_off_at %}
              <span class="text-success" role="img" aria-label="{% translate 'Confirmed by the worker' %}" title="{% translate 'Confirmed by the worker' %}">{% icon "circle-check" %}</span>
            {% else %}–{% endif %}
          </td>
          <td class="wide-screen-only">{{ status_chips }}</td>
        </tr>
      {% endfor %}
    </tbody>
    <tfoot>
      <tr>
        <td class="screen-only"></td>
        <th scope="row">{% if page.has_other_pages %}{% translate "This page" %}{% else %}{% translate "Total" %}{% endif %}</th>
        {% for day in day_totals %}
          {% if day.worked_minutes %}<td class="numeric">{{ day.worked_minutes|hours }}</td>{% else %}<td class="numeric muted">–</td>{% endif %}
        {% endfor %}
        {% pay_class_cells totals is_decimal=True has_double_time=has_double_time %}
        <td></td>
        <td class="wide-screen-only"></td>
      </tr>
    </tfoot>
  </table>
</div>
