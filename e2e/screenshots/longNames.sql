-- Each name keeps its prefix, so that a locator's substring matches with and without this file.
UPDATE accounts_company SET name = name || ' and General Contracting of Colorado';
UPDATE accounts_user SET last_name = last_name || ' Montemayor de la Fuente' WHERE last_name NOT LIKE '% %';
UPDATE projects_project SET name = name || ', Phase II Parking Structure', customer_name = customer_name || ' Development Partners';
UPDATE projects_costcode SET name = name || ', interior and exterior';
