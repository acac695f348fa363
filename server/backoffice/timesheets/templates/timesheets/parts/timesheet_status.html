<div class="chips">
  {% with status=timesheet.user.timesheet_status %}
    {% if status == statuses.NEEDS_REVIEW %}
      {% include "timesheets/parts/flag_chips.html" with flags=timesheet.review_flags %}
    {% elif status == statuses.READY %}
      {% translate "Ready" context "timesheet" as label %}{% chip label "primary" %}
    {% elif status == statuses.OPEN %}
      {% chip _("On the clock") %}
    {% elif status == statuses.APPROVED %}
      {% translate "Approved" context "timesheet" as label %}{% chip label "success" icon="check" %}
    {% else %}
      {% chip _("No hours") %}
    {% endif %}
  {% endwith %}
</div>
