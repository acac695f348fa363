<div id="week-switcher" class="week-switcher">
  <a class="icon-button" href="{% querystring week=previous_week_start.isoformat page=None %}" aria-label="{% translate 'Previous week' %}">{% icon "chevron-left" %}</a>
  <span>{{ week_start|month_day }} – {% if week_end.year == today.year %}{{ week_end|month_day }}{% else %}{{ week_end|full_date }}{% endif %}</span>
  <a class="icon-button" href="{% querystring week=next_week_start.isoformat page=None %}" aria-label="{% translate 'Next week' %}">{% icon "chevron-right" %}</a>
  {% if not is_current_week %}<a class="link-button" href="{% querystring week=today.isoformat page=None %}">{% translate "This week" %}</a>{% endif %}
</div>
