{# Django's version includes two templates for each option, which is slow for hundreds of projects or time zones. #}
<select name="{{ widget.name }}"{% include "django/forms/widgets/attrs.html" %}>
{% for group_name, options, group_index in widget.optgroups %}{% if group_name %}<optgroup label="{{ group_name }}">{% endif %}
{% for option in options %}<option value="{{ option.value|stringformat:'s' }}"{% if option.selected %} selected{% endif %}>{{ option.label }}</option>{% endfor %}
{% if group_name %}</optgroup>{% endif %}{% endfor %}
</select>
