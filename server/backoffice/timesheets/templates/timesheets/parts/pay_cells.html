{% if totals.regular_minutes %}<td class="numeric">{{ totals.regular_minutes|hours }}</td>{% else %}<td class="numeric muted">–</td>{% endif %}
{% if totals.overtime_minutes %}<td class="numeric text-warning">{{ totals.overtime_minutes|hours }}</td>{% else %}<td class="numeric muted">–</td>{% endif %}
{% if totals.double_time_minutes %}<td class="numeric text-danger">{{ totals.double_time_minutes|hours }}</td>{% elif has_double_time %}<td class="numeric muted">–</td>{% endif %}
{% if totals.worked_minutes %}<td class="numeric"><strong>{{ totals.worked_minutes|hours }}</strong></td>{% else %}<td class="numeric muted">–</td>{% endif %}
