<resources>
    <string name="app_name">Margenfox</string>
</resources>
