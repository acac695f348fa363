{% include "office/forms/errors.html" %}
{% for field in form.visible_fields %}{{ field.as_field_group }}{% endfor %}
{% for field in form.hidden_fields %}{{ field }}{% endfor %}
