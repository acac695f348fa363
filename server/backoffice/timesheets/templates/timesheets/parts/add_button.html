{% capture as add_url %}{% url "timesheets:add_entry" %}?person={{ person_id }}&project={{ project_id|default:"" }}&in_date={{ day|date:"Y-m-d" }}{% endcapture %}
<button class="{{ button_class|default:'button' }}" {% dialog_attributes add_url %}>{% icon "plus" %}{% translate "Add time" %}</button>
