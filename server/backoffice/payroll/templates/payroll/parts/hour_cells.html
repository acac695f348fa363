{% for class_minutes in minutes %}
  <td class="numeric {% if class_minutes < 0 %}text-danger{% elif not class_minutes %}muted{% endif %}">{% if class_minutes %}{{ class_minutes|hours }}{% else %}–{% endif %}</td>
{% endfor %}
