<li class="row">
  <span class="avatar" aria-hidden="true">{{ worker|initials }}</span>
  <span class="row-text">
    <span class="row-title">{{ worker.full_name }}</span>
    <small>{% blocktranslate with day=held_week.week_start|month_day %}Week of {{ day }}{% endblocktranslate %}</small>
  </span>
  <span class="chips">
    {% if held_week.open_entry_count %}{% chip _("Still clocked in") "warning" icon="clock" %}{% endif %}
    {% if held_week.unapproved_entry_count %}
      {% blocktranslate count count=held_week.unapproved_entry_count asvar unapproved_label %}{{ count }} entry not approved{% plural %}{{ count }} entries not approved{% endblocktranslate %}
      {% chip unapproved_label "warning" %}
    {% endif %}
    {% if held_week.moved_entry_id %}{% chip _("Moved entry not approved") "warning" %}{% endif %}
    {% if held_week.is_deferred %}{% chip _("In next period's file") "primary" %}{% endif %}
  </span>
  {% capture as review_url %}{% if held_week.moved_entry_id %}{% url "timesheets:entry" held_week.moved_entry_id %}{% else %}{% time_card_url worker.id held_week.week_start %}{% endif %}{% endcapture %}
  <a class="link-button" href="{{ review_url }}">{% translate "Review" context "verb" %} <span class="visually-hidden">{{ worker.full_name }}</span>{% icon "chevron-right" %}</a>
</li>
