<a href="{% url 'people:index' %}">{% icon "chevron-left" %}{% translate "People" %}</a>
