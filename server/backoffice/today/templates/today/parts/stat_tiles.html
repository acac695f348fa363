<div class="stat-tiles">
  {% blocktranslate with part=attendance.clocked_in_count|floatformat:"g" total=attendance.expected_count|floatformat:"g" asvar attendance_text %}{{ part }} of {{ total }}{% endblocktranslate %}
  {% translate "On the clock" context "people" as label %}
  {% stat_tile attendance_text label %}

  {% url "timesheets:index" as timesheets_url %}
  {% stat_tile week.worked_minutes|hours:0|add:" h" _("Hours this week") url=timesheets_url %}

  {% if overtime_count is None %}
    {% url "alerts:rules" as rules_url %}
    {% stat_tile "–" _("Near overtime") url=rules_url note=_("This alert is off") %}
  {% else %}
    {% url "alerts:index" as alerts_url %}
    {% stat_tile overtime_count|floatformat:"g" _("Near overtime") tone=overtime_count|yesno:"warning," url=alerts_url|add:"?type=approaching_overtime" %}
  {% endif %}

  {% url "tickets:index" as tickets_url %}
  {% if has_unpriced_labor %}{% translate "Plus labor that has no rate" as note %}{% endif %}
  {% stat_tile signed_cents|money:0 _("Signed T&M, not billed") tone=signed_cents|yesno:"success," url=tickets_url|add:"?status=signed" note=note %}
</div>
