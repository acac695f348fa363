<td class="numeric">{% if minutes.regular_minutes %}{{ minutes.regular_minutes|duration }}{% else %}–{% endif %}</td>
<td class="numeric">{% if minutes.overtime_minutes %}{{ minutes.overtime_minutes|duration }}{% else %}–{% endif %}</td>
<td class="numeric">{% if minutes.double_time_minutes %}{{ minutes.double_time_minutes|duration }}{% else %}–{% endif %}</td>
<td class="numeric">{% if minutes.worked_minutes %}<strong>{{ minutes.worked_minutes|duration }}</strong>{% else %}–{% endif %}</td>
