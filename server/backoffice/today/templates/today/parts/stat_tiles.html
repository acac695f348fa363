<div class="stat-tiles">
  {% blocktranslate with part=attendance.clocked_in_count|floatformat:"g" total=attendance.expected_count|floatformat:"g" asvar attendance_text %}{{ part }} of {{ total }}{% endblocktranslate %}
  {% translate "On the clock" context "people" as label %}
  {% stat_tile attendance_text label %}

  {% url "timesheets:index" as timesheets_url %}
  {% stat_tile week.closed_minutes|hours:0|add:" h" _("Hours this week") url=timesheets_url %}

  {% url "today:near_overtime" as overtime_url %}
  {% stat_tile week.near_overtime_totals|length|floatformat:"g" _("Near overtime") tone=week.near_overtime_totals|yesno:"warning," url=overtime_url %}

  {% url "tickets:index" as tickets_url %}
  {% if signed_total.has_unpriced_labor %}{% translate "Plus labor that has no rate" as note %}{% endif %}
  {% stat_tile signed_total.cents|money:0 _("Signed T&M, not billed") tone=signed_total.cents|yesno:"success," url=tickets_url|add:"?status=signed" note=note %}
</div>
