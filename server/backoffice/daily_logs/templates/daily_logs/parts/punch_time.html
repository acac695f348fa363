{{ time|clock_time }}{% if time < log.period.start or time >= log.period.end %} <small>{{ time|month_day }}</small>{% endif %}
