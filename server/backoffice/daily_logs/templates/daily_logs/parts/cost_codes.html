<div class="section-header"><h3 id="cost-codes-heading">{% translate "Hours by cost code" %}</h3></div>
<div class="card table-card" tabindex="0" role="group" aria-labelledby="cost-codes-heading">
  <table>
    <thead>
      <tr><th scope="col">{% translate "Cost code" %}</th>{% include "analytics/parts/pay_class_headers.html" %}</tr>
    </thead>
    <tbody>
      {% for row in log.cost_codes %}
        <tr>
          <th scope="row">{% if row.cost_code %}{{ row.cost_code.code }} {{ row.cost_code.name }}{% else %}{% translate "No cost code" %}{% endif %}</th>
          {% pay_class_cells row %}
        </tr>
      {% endfor %}
    </tbody>
    <tfoot>
      <tr><th scope="row">{% translate "Total" %}</th>{% pay_class_cells log.totals %}</tr>
    </tfoot>
  </table>
</div>
