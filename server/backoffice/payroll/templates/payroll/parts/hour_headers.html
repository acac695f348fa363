<th scope="col" class="numeric">{% translate "Regular" %}</th>
<th scope="col" class="numeric">{% translate "Overtime" %}</th>
<th scope="col" class="numeric">{% translate "Double time" %}</th>
