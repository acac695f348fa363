<th class="numeric" scope="col">{% translate "Regular" context "pay class hours" %}</th>
<th class="numeric" scope="col">{% translate "Overtime" context "pay class hours" %}</th>
<th class="numeric" scope="col">{% translate "Double time" context "pay class hours" %}</th>
<th class="numeric" scope="col">{% translate "Total" %}</th>
