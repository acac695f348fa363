{% if photo.category == "issue" %}{% chip photo.get_category_display "danger" %}
{% elif photo.category == "safety" %}{% chip photo.get_category_display "warning" %}
{% elif photo.category == "progress" %}{% chip photo.get_category_display "primary" %}
{% elif photo.category == "after" %}{% chip photo.get_category_display "success" %}
{% else %}{% chip photo.get_category_display %}{% endif %}
